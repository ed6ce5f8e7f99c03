const { projects } = require('../../jest.config')

// These checks run Expo's build tools, so they stay out of `npm test`.
module.exports = {
  testEnvironment: 'node',
  testTimeout: 900_000,
  transform: projects.find((project) => project.displayName === 'unit').transform,
}
