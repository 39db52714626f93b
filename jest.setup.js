// Jest reports React Native 1000.0.0, whose minor version Modalize reads as older than 0.65.
jest.mock('react-native-modalize/lib/utils/libraries', () => ({
  isBelowRN65: false,
  isRNGH2: () => true,
}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// expo-router's testing library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// React Native defines `self` on a phone, and three reads it.
global.self = global;
