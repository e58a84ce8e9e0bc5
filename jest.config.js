import { createRequire } from 'node:module';
import path from 'node:path';

const { resolve } = createRequire(new URL('frontend/package.json', import.meta.url));

export default {
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: path.dirname(resolve(`jest-expo/${platform}/jest-preset.js`)),
    testMatch: ['<rootDir>/{frontend/test,e2e}/native/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['./frontend/test/native/setup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/frontend/src/$1' },
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|standard-navigation|@tamagui|d3-|internmap)',
    ],
  })),
};
