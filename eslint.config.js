const expoConfig = require('eslint-config-expo/flat')
const globals = require('globals')

const PURE_DEPENDENCIES = ['sky', 'utils']

// For each directory, the other directories and files that it may import.
const ALLOWED_IMPORTS = {
  assets: [],
  utils: [],
  theme: [],
  localization: [],
  modules: [],
  plugins: [],
  sky: ['utils'],
  solver: PURE_DEPENDENCIES,
  guidance: PURE_DEPENDENCIES,
  camera: PURE_DEPENDENCIES,
  protocols: PURE_DEPENDENCIES,
  chart: PURE_DEPENDENCIES,
  services: ['modules', 'assets', 'utils'],
  stores: ['guidance', 'camera', ...PURE_DEPENDENCIES],
  runtime: ['stores', 'solver', 'guidance', 'camera', 'protocols', ...PURE_DEPENDENCIES],
  hooks: ['stores', 'theme', 'guidance', 'chart', ...PURE_DEPENDENCIES],
  components: ['theme', 'assets', ...PURE_DEPENDENCIES],
  screens: ['components', 'hooks', 'theme', 'guidance', ...PURE_DEPENDENCIES],
  navigation: ['screens', 'components', 'hooks', 'theme'],
  scripts: ['solver', 'theme', 'assets', ...PURE_DEPENDENCIES],
}
const APP_DIRECTORIES = Object.keys(ALLOWED_IMPORTS)
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench']
const REACT_FREE_FILES = ['{sky,solver,guidance,camera,chart,protocols,stores,runtime,utils}/**']
const NODE_FILES = ['{scripts,plugins,dev,test,bench}/**', '*.config.js']
// Metro does not tree-shake, so the barrel would put every function into the bundle.
const BARREL_IMPORTS = [{ name: 'date-fns', message: 'Import from date-fns/<function>.' }]

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedImports]) => ({
    target: directory,
    from: [...APP_DIRECTORIES, ...TOOLING_DIRECTORIES].filter(
      (source) => source !== directory && !allowedImports.includes(source)
    ),
  })),
  { target: 'screens', from: 'screens', message: 'A screen never imports another screen.' },
  { target: 'App.js', from: ['services', 'modules', ...TOOLING_DIRECTORIES] },
  { target: 'index.js', from: TOOLING_DIRECTORIES },
  { target: 'dev', from: ['test', 'bench'] },
]

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-output/'] },
  ...expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      // These exist in the browser preview but not on a phone.
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
    },
  },
  {
    files: REACT_FREE_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: [{ regex: '^@?(react|expo)' }] },
      ],
    },
  },
  {
    files: NODE_FILES,
    languageOptions: { globals: globals.node },
    rules: { 'no-console': 'off', 'no-restricted-globals': 'off' },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]
