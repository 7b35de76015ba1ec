// Logic, scripts and the server, run as the native ES modules that Node loads.
import { availableParallelism } from 'node:os';

const shared = {
  testEnvironment: 'node',
  transform: {},
  setupFiles: ['<rootDir>/test/support/seedProperties.js'],
};

export default {
  testTimeout: 60_000,
  // A test server holds up to 10 connections, and PostgreSQL allows 100 by default.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    { ...shared, displayName: 'core', roots: ['<rootDir>/core', '<rootDir>/scripts'] },
    { ...shared, displayName: 'backend', roots: ['<rootDir>/backend'] },
  ],
};
