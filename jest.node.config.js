// Logic, scripts and the server, run as the native ES modules that Node loads.
const shared = {
  testEnvironment: 'node',
  transform: {},
  setupFiles: ['<rootDir>/test/support/seedProperties.js'],
};

export default {
  testTimeout: 60_000,
  projects: [
    { ...shared, displayName: 'core', roots: ['<rootDir>/core', '<rootDir>/scripts'] },
    { ...shared, displayName: 'backend', roots: ['<rootDir>/backend'] },
  ],
};
