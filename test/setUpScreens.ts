import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  ...jest.requireActual('./fakes/fakeReanimated').createReanimatedAdditions(),
}));

// Android's symbols would otherwise redraw when their font arrives, at a moment no test chose.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  loadAsync: () => new Promise(() => undefined),
}));

// Each time a native module is asked for, jest-expo reads every file on the stack. Jest allows 100.
Error.stackTraceLimit = 6;

// The router's test renderer turns fake timers on, so what a test starts before that needs them too.
beforeEach(() => {
  jest.useFakeTimers();
});
