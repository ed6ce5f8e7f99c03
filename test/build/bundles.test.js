import fs from 'node:fs'
import path from 'node:path'
import { createTemporaryDirectory, findFiles, runTool } from './expoTools'

const PLATFORMS = ['android', 'ios']
const TOOLING_PATH = /^\/?(dev|test|bench|scripts)\//
// Only the compiled `bg-frame` class holds this string. Tailwind emits no classes, and no error,
// when it does not find its config.
const COMPILED_STYLE = '--color-frame'
// The Hermes compiler has no build for Linux on Arm.
const HAS_COMPILER = process.platform !== 'linux' || process.arch === 'x64'

function readJson(file) {
  return JSON.parse(fs.readFileSync(file, 'utf8'))
}

/** Exports both platforms before the tests of the enclosing block, and adds the shared checks. */
function setUpExport(projectDirectory, flags) {
  const outputDirectory = createTemporaryDirectory()

  function findSourceMap(platform) {
    return findFiles(path.join(outputDirectory, '_expo/static/js', platform), '.map')[0]
  }

  beforeAll(() => {
    runTool('expo', [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      '--dump-assetmap',
      ...flags,
      '--output-dir',
      outputDirectory,
      // Directly after a flag, Expo would take this for the flag's value.
      projectDirectory,
    ])
  })

  test.each(PLATFORMS)('the %s bundle holds the compiled styles', (platform) => {
    const bundle = fs.readFileSync(findSourceMap(platform).replace(/\.map$/, ''))
    expect(bundle.includes(COMPILED_STYLE)).toBe(true)
  })

  test('the star index ships as an asset', () => {
    const assets = Object.values(readJson(path.join(outputDirectory, 'assetmap.json')))
    expect(assets).toContainEqual(expect.objectContaining({ name: 'starIndex', type: 'bin' }))
  })

  return { listSources: (platform) => readJson(findSourceMap(platform)).sources }
}

describe('the production entry', () => {
  const { listSources } = setUpExport('.', HAS_COMPILER ? [] : ['--no-bytecode'])

  test.each(PLATFORMS)('the %s bundle starts from index.js', (platform) => {
    expect(listSources(platform)).toEqual(expect.arrayContaining(['/index.js', '/App.js']))
  })

  test.each(PLATFORMS)('the %s bundle holds no development code', (platform) => {
    expect(listSources(platform).filter((source) => TOOLING_PATH.test(source))).toEqual([])
  })
})

describe('the entry of dev:phone', () => {
  const { listSources } = setUpExport('dev/phone', ['--no-bytecode', '--no-minify'])

  test.each(PLATFORMS)('the %s bundle has the real camera and local billing', (platform) => {
    const sources = listSources(platform).join('\n')
    expect(sources).toContain('services/camera/manualAdapter.js')
    expect(sources).toContain('services/localBilling.js')
    expect(sources).not.toContain('simulator/')
  })
})
