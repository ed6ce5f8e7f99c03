const { projects } = require('../../jest.config')

// These tests need Debian's indi-bin, so they stay out of `npm test`. `run.sh` starts them.
module.exports = {
  ...projects.find((project) => project.displayName === 'unit'),
  displayName: 'clients',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/clients/*.test.js'],
  testPathIgnorePatterns: [],
  testTimeout: 120_000,
}
