export default {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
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
