import { spawnSync } from 'node:child_process'
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import sharp from 'sharp'
import { formatRecord } from '../../scripts/solve/formatRecord'
import { parseSolveArguments } from '../../scripts/solve/parseSolveArguments'
import { readFrame } from '../../scripts/solve/readFrame'
import { solveFile } from '../../scripts/solve/solveFile'
import { renderField } from './support/renderField'
import { getPointErrorDeg, solveFrame, starIndex } from './support/solveScene'

const SIZE = { width: 640, height: 480 }
const RAW_OPTIONS = { raw: { ...SIZE, channels: 1 } }
const { frame, locateRay } = renderField({
  ...SIZE,
  raDeg: 83,
  decDeg: 12,
  rollDeg: 30,
  distortion: 0,
})
const directory = mkdtempSync(path.join(tmpdir(), 'skytiller-solve-'))

afterAll(() => rmSync(directory, { recursive: true }))

function createImage() {
  return sharp(Buffer.from(frame.pixels), RAW_OPTIONS)
}

describe('solve --json on an unreadable file and a star field', () => {
  const point = locateRay(20, 60)
  let command
  let records

  beforeAll(async () => {
    writeFileSync(path.join(directory, 'notes.jpg'), 'not an image')
    await createImage().toFile(path.join(directory, 'orion.jpg'))
    const args = [
      '--json',
      '--fov',
      '68,5',
      '--at',
      `${point.x},${point.y}`,
      'notes.jpg',
      'orion.jpg',
    ]
    command = spawnSync(process.execPath, ['-r', 'esbuild-register', 'scripts/solve.js', ...args], {
      env: { ...process.env, INIT_CWD: directory },
      encoding: 'utf8',
    })
    records = command.stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line))
  }, 60000)

  test('names the unreadable file and exits with 1', () => {
    expect(records[0]).toMatchObject({ file: 'notes.jpg', solved: false, reason: 'unreadable' })
    expect(command.stderr).toContain('notes.jpg: cannot be read')
    expect(command.status).toBe(1)
  })

  test('still solves the other', () => {
    expect(records[1]).toEqual({
      file: 'orion.jpg',
      solved: true,
      raDeg: expect.closeTo(83, 1),
      decDeg: expect.closeTo(12, 1),
      rollDeg: expect.closeTo(30, 1),
      fovDeg: expect.closeTo(70, 1),
      mirrored: false,
      starsMatched: expect.any(Number),
      confidence: expect.closeTo(1, 3),
      durationMs: expect.any(Number),
      at: [{ raDeg: expect.closeTo(point.raDeg, 1), decDeg: expect.closeTo(point.decDeg, 1) }],
      reason: null,
    })
  })
})

test.each([
  ['rotatedByExif.jpg', (image) => image.withMetadata({ orientation: 6 })],
  ['progressive.jpg', (image) => image.jpeg({ progressive: true })],
  ['cmyk.jpg', (image) => image.toColourspace('cmyk')],
  ['greyscale.png', (image) => image.toColourspace('b-w')],
  ['palette.png', (image) => image.png({ palette: true, effort: 1 })],
  ['alpha.png', (image) => image.ensureAlpha(0.8)],
  ['16BitColor.png', (image) => image.toColourspace('rgb16').ensureAlpha()],
  [
    '16BitDark.png',
    (image) =>
      image
        .pipelineColourspace('grey16')
        .linear(1 / 64)
        .toColourspace('grey16'),
  ],
])('%s is read with its pixels as stored', async (name, edit) => {
  const filePath = path.join(directory, name)
  await edit(createImage()).toFile(filePath)
  const result = solveFrame(await readFrame(filePath))
  expect(getPointErrorDeg(result, locateRay(20, 60))).toBeLessThan(0.02)
})

test.each([
  [[], 'At least one FILE is required'],
  [['--fov', 'wide', 'a.jpg'], '--fov must be a number of degrees between 0 and 180, not "wide"'],
  [['--fov', '-60', 'a.jpg'], '--fov must be a number'],
  [['--at', '12', 'a.jpg'], '--at must be two pixel coordinates'],
  [['--at', '12,', 'a.jpg'], '--at must be two pixel coordinates'],
  [['--field', '60', 'a.jpg'], "Unknown option '--field'"],
])('the arguments %j are refused', (args, message) => {
  expect(() => parseSolveArguments(args)).toThrow(message)
})

test.each([
  ['missing.jpg', 'No such file', () => {}],
  ['empty.jpg', 'File is empty', (filePath) => writeFileSync(filePath, '')],
  ['photos', 'Path is a directory', (filePath) => mkdirSync(filePath)],
])('%s is refused with "%s"', async (name, message, createEntry) => {
  const filePath = path.join(directory, name)
  createEntry(filePath)
  await expect(readFrame(filePath)).rejects.toThrow(message)
})

test('only an --at pixel outside the frame gets a warning', async () => {
  const filePath = path.join(directory, 'field.png')
  await createImage().toFile(filePath)
  const points = [
    { x: -0.5, y: 479.5 },
    { x: 100, y: 600 },
  ]
  const { warnings } = await solveFile(starIndex, filePath, { points })
  expect(warnings).toEqual([expect.stringContaining('pixel 100,600 is outside the 640×480 frame')])
})

test('--fov takes a degree sign', () => {
  expect(parseSolveArguments(['--fov', '68.5°', 'a.jpg']).fovDeg).toBe(68.5)
})

test('--at takes a negative coordinate', () => {
  expect(parseSolveArguments(['--at', '-0.5,10', 'a.jpg']).points).toEqual([{ x: -0.5, y: 10 }])
})

test('a failure is printed in words', () => {
  const record = { file: 'a.jpg', solved: false, reason: 'tooFewStars', durationMs: 3.14 }
  expect(formatRecord(record, [])).toBe('a.jpg: not solved, too few stars (3.1 ms)')
})
