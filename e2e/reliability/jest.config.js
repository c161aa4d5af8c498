/** Runs the app's core in plain Node against production servers. The specs start their own PostgreSQL. */
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/e2e/reliability'],
  globalSetup: '<rootDir>/e2e/reliability/support/buildServer.ts',
  transformIgnorePatterns: ['node_modules/(?!(@exodus/bytes|get-port|uuid))'],
  maxWorkers: 1,
  testTimeout: 600_000,
};
