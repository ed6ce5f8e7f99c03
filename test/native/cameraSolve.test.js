import fs from 'node:fs'
import path from 'node:path'
import { Platform } from 'react-native'
import sharp from 'sharp'
import { readStarIndexBytes } from '../../scripts/starIndex/starIndexFile'
import { camera } from '../../services/camera'
import { convertRaDecToVector, getSeparationDeg } from '../../sky/vectors'
import { createSolver } from '../../solver/createSolver'
import { parseStarIndex } from '../../solver/starIndex'
import { phone } from './fakes/phone'
import { CAPELLA, renderCapella, setUpCamera, startAndCapture } from './support/cameraFixture'

// Set PHOTO_DIRECTORY to add real photos. docs/phone.md describes the directory.
const photoDirectory = process.env.PHOTO_DIRECTORY
const PATHS = [
  { adapterName: 'manual' },
  { adapterName: 'auto', uprightRotationDeg: 90 },
  { adapterName: 'auto', uprightRotationDeg: 270, turnsPixels: Platform.OS === 'android' },
]

const starIndex = parseStarIndex(readStarIndexBytes())

/** A sensor is wider than it is high. Turning a photo leaves its center where it was. */
async function readPhoto({ file, width, height }) {
  const { data, info } = await sharp(path.join(photoDirectory, file))
    .rotate(height > width ? 270 : 0)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
  return { pixels: data, width: info.width, height: info.height }
}

function listPhotoScenes() {
  if (!photoDirectory) return []
  return JSON.parse(fs.readFileSync(path.join(photoDirectory, 'manifest.json'), 'utf8'))
    .filter(({ group, truth }) => group === 'phone' && truth)
    .map((photo) => ({ name: photo.file, truth: photo.truth, loadImage: () => readPhoto(photo) }))
}

setUpCamera()

describe.each([
  { name: 'a rendered field', truth: CAPELLA, loadImage: renderCapella },
  ...listPhotoScenes(),
])('$name', ({ truth, loadImage }) => {
  test.each(PATHS)('solves within 0.1° through %j', async ({ adapterName, ...posture }) => {
    Object.assign(phone, posture, { sensorImage: await loadImage() })
    const frame = await startAndCapture(camera[adapterName])

    // The fakes report one field of view for every scene, so the solver gets none.
    const result = createSolver(starIndex).solveFrame(frame, { timeLimitMs: Infinity })
    expect(result).toMatchObject({ solved: true, mirrored: false })
    const errorDeg = getSeparationDeg(convertRaDecToVector(result), convertRaDecToVector(truth))
    expect(errorDeg).toBeLessThan(0.1)
  })
})
