const { existsSync } = require('node:fs');
const path = require('node:path');

// Date tests expect one zone, and this one has daylight saving.
process.env.TZ = 'Europe/London';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['src', 'dev'].map((name) => path.join(__dirname, name)).filter(existsSync),
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also transforms the React Native modules that it loads lazily.
  testTimeout: 60_000,
  // A worker's heap grows with each file, and Jest reports a worker that exits slowly as a leak.
  workerIdleMemoryLimit: '600MB',
};
