jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// expo-router's testing library swaps in Reanimated's mock, which lacks what the reorderable list uses.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// The presets have no XMLHttpRequest, so requests go through axios's Node adapter.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
// Metro resolves this entry to its source. The CommonJS build that Jest would pick gets no worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
