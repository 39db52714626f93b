const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/scripts/sources'],
};

/** Components (`*.test.tsx`) and service adapters run under each phone preset. */
const createPhoneProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx', '**/services/adapters/*.test.ts'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
});

/** Everything else runs once, in plain Node. */
const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testMatch: ['**/*.test.ts', '!**/services/adapters/*'],
  sandboxInjectedGlobals: ['Math'],
};

module.exports = {
  projects: [
    logicProject,
    // The random walk is long, so it runs under one preset.
    { ...createPhoneProject('ios'), testPathIgnorePatterns: ['/node_modules/', 'randomWalk'] },
    createPhoneProject('android'),
  ],
  maxWorkers: '100%',
  // The first test of a preset also transforms React Native when the cache is cold.
  testTimeout: 120_000,
};
