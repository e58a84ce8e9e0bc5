import type { ExpoConfig } from 'expo/config';

/** The browser preview. The phone app's configuration is frontend/app.config.ts. */
const config: ExpoConfig = {
  name: 'Sanwen 三問',
  slug: 'sanwen-dev',
  version: '1.0.0',
  platforms: ['web'],
  web: { output: 'single', favicon: '../frontend/assets/icon.png' },
  experiments: { reactCompiler: true },
};

export default config;
