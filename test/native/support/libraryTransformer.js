const { transformSync } = require('esbuild')

/** A Jest transformer for libraries that ship JSX or TypeScript. Babel takes many times longer. */
exports.process = (source, filename, { config }) =>
  transformSync(source, {
    loader: filename.match(/\.(tsx?)$/)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    // As in React Native's Babel preset, a class field with no value declares only a type.
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    define: { 'process.env.EXPO_OS': JSON.stringify(config.haste.defaultPlatform) },
  })
