import type { ExpoConfig } from 'expo/config';

const APP_ID = 'tw.sanwen.app';
const PAGE_COLOR = '#0F172A';
const CALENDAR_PERMISSION_TEXT = 'Sanwen adds the market events that you choose to your calendar.';

const FONT_FILES = [
  { weight: 500, path: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf' },
  { weight: 700, path: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf' },
  { weight: 800, path: '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf' },
];

const apiBaseUrl = process.env.API_URL;
if (!apiBaseUrl) {
  throw new Error(
    'Set API_URL to the address of the Sanwen server, such as https://api.example.com.',
  );
}

const config: ExpoConfig = {
  name: 'Sanwen',
  slug: 'sanwen',
  version: '1.0.0',
  scheme: [APP_ID, 'sanwen'],
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: PAGE_COLOR,
    },
  },
  locales: { en: './assets/locales/en.json', 'zh-Hant': './assets/locales/zh-Hant.json' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['en', 'zh-Hant'] }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 200, backgroundColor: PAGE_COLOR },
    ],
    [
      'expo-font',
      {
        ios: { fonts: FONT_FILES.map((file) => file.path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: FONT_FILES }] },
      },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        remindersPermission: false,
        writeOnlyCalendarPermission: CALENDAR_PERMISSION_TEXT,
        calendarPermission: CALENDAR_PERMISSION_TEXT,
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { apiBaseUrl },
};

export default config;
