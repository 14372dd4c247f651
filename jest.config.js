const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // Globals are slow to reach inside jest's sandbox, and the sample loops lean on this one.
  sandboxInjectedGlobals: ['Math'],
};

/** Everything that has no React in it, compiled as it is for the phone and run in plain Node. */
const logic = {
  ...shared,
  displayName: 'logic',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testEnvironment: '<rootDir>/test/environments/logic.js',
  transform: {
    '\\.tsx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios', engine: 'hermes' } }],
  },
};

const screens = ['ios', 'android'].map((platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  testEnvironment: '<rootDir>/test/environments/screens.js',
  setupFilesAfterEnv: ['<rootDir>/test/setUpScreens.ts'],
}));

module.exports = {
  projects: [logic, ...screens],
  maxWorkers: '100%',
  // On a cold cache, a file's first test waits for React Native to be compiled.
  testTimeout: 300_000,
};
