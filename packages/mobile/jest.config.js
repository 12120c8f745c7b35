const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/native-mocks.js'],
  moduleNameMapper: { '\\.css$': '<rootDir>/src/testing/empty.js' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { cwd: __dirname, caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  // With a cold cache each worker compiles all of React Native, within its first test.
  maxWorkers: 2,
  testTimeout: 300_000,
};
