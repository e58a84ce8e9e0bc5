jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// expo-router's testing library swaps in Reanimated's mock, which lacks what the reorderable list uses.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
