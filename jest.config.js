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

const PLAIN_DIRECTORIES =
  'camera|chart|dev|guidance|localization|protocols|runtime|sky|solver|stores|utils'

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.js'],
    // The first match applies. Only the app's own React code needs the whole, slow Babel config.
    transform: {
      '/node_modules/@?react-native/.+\\.js$': [
        'babel-jest',
        {
          configFile: false,
          caller: { name: 'metro', engine: 'hermes', platform },
          presets: [['babel-preset-expo', { reanimated: false, worklets: false }]],
        },
      ],
      '/node_modules/.+\\.[jt]sx?$': '<rootDir>/test/native/support/libraryTransformer.js',
      [`^${__dirname}/(${PLAIN_DIRECTORIES})/`]: nodeProject.transform['\\.js$'],
    },
    // These packages ship JSX, Flow or TypeScript.
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@react-navigation|@rn-primitives|standard-navigation)',
      '/node_modules/(react-native-css-interop/dist/(?!doctor)|@react-native/babel-preset/)',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.js'],
    sandboxInjectedGlobals: nodeProject.sandboxInjectedGlobals,
  }
}

module.exports = {
  // Chromium tests often wait, so three workers suit two cores too, where Jest would start one.
  maxWorkers: 3,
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
      testEnvironment: '<rootDir>/test/browser/support/environment.js',
      globalSetup: '<rootDir>/test/browser/support/globalSetup.js',
      globalTeardown: '<rootDir>/test/browser/support/globalTeardown.js',
    },
    createNativeProject('android'),
    createNativeProject('ios'),
  ],
}
