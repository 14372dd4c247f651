const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // Globals are slow to reach inside jest's sandbox, and the sample loops lean on this one.
  sandboxInjectedGlobals: ['Math'],
  setupFiles: ['<rootDir>/test/seedRandom.ts'],
};

/** Compiles as Metro does for the phone. */
function compileFor(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, engine: 'hermes' };
  // No test runs a library's worklets or reads its source maps, and they are slow to compile.
  const forLibraries = {
    configFile: false,
    inputSourceMap: false,
    presets: [['babel-preset-expo', { reanimated: false }]],
  };
  return {
    '/node_modules/.+\\.[jt]sx?$': ['babel-jest', { caller, ...forLibraries }],
    '\\.[jt]sx?$': ['babel-jest', { caller }],
  };
}

/** Everything that has no React in it runs in plain Node. */
const logic = {
  ...shared,
  displayName: 'logic',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testEnvironment: '<rootDir>/test/environments/logic.js',
  transform: compileFor('ios'),
};

const screens = ['ios', 'android'].map((platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  testEnvironment: '<rootDir>/test/environments/screens.js',
  transform: compileFor(platform),
  setupFilesAfterEnv: ['<rootDir>/test/setUpScreens.ts'],
}));

module.exports = {
  projects: [logic, ...screens],
  maxWorkers: '100%',
  // On a cold cache, a file's first test waits for React Native to be compiled.
  testTimeout: 300_000,
};
