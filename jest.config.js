// Modules without JSX need only their imports converted, which keeps them fast under Jest.
const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.js$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
  // Global look-ups cross Jest's sandbox boundary, which slows numeric loops severely.
  sandboxInjectedGlobals: ['Math'],
}

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.js'],
    sandboxInjectedGlobals: nodeProject.sandboxInjectedGlobals,
  }
}

module.exports = {
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/(acceptance|browser|build|native|clients)/'],
      setupFiles: ['<rootDir>/test/support/seedPropertyTests.js'],
    },
    {
      ...nodeProject,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/{acceptance,browser}/**/*.test.js'],
      globalSetup: '<rootDir>/test/browser/support/globalSetup.js',
      globalTeardown: '<rootDir>/test/browser/support/globalTeardown.js',
    },
    createNativeProject('android'),
    createNativeProject('ios'),
  ],
}
