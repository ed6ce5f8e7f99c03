import fs from 'node:fs'
import path from 'node:path'
import { createTemporaryDirectory, findFiles, runTool } from './expoTools'

const PLATFORMS = ['android', 'ios']
const TOOLING_PATH = /^\/?(dev|test|bench|scripts)\//

const outputDirectory = createTemporaryDirectory()

function readJson(file) {
  return JSON.parse(fs.readFileSync(file, 'utf8'))
}

function listBundledSources(platform) {
  const [sourceMap] = findFiles(path.join(outputDirectory, '_expo/static/js', platform), '.map')
  return readJson(sourceMap).sources
}

beforeAll(() => {
  // The Hermes compiler has no build for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64'
  runTool('expo', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(hasCompiler ? [] : ['--no-bytecode']),
    '--dump-assetmap',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ])
})

test.each(PLATFORMS)('the %s bundle starts from the production entry', (platform) => {
  expect(listBundledSources(platform)).toEqual(expect.arrayContaining(['/index.js', '/App.js']))
})

test.each(PLATFORMS)('the %s bundle holds no development code', (platform) => {
  expect(listBundledSources(platform).filter((source) => TOOLING_PATH.test(source))).toEqual([])
})

test('the star index ships as an asset', () => {
  const assets = Object.values(readJson(path.join(outputDirectory, 'assetmap.json')))
  expect(assets).toContainEqual(expect.objectContaining({ name: 'starIndex', type: 'bin' }))
})
