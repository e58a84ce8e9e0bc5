module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['./test/native/setup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|standard-navigation|@tamagui|d3-|internmap)',
    ],
  })),
};
