import { Refraction } from 'astronomy-engine'
import starCollection from 'd3-celestial/data/stars.8.json'
import { quat, vec3 } from 'gl-matrix'
import { drawSpot } from '../../../dev/simulator/drawSpot'
import {
  composeRotations,
  createDirection,
  createRotation,
  getLatitudeDeg,
  getLongitudeDeg,
} from '../../../dev/simulator/geometry'
import { createLens, getHolderAttitude } from '../../../dev/simulator/phone'
import { createRandom } from '../../../dev/simulator/random'
import {
  addCloud,
  addFoliage,
  addHotPixels,
  addLamps,
  addMoon,
  addNoise,
  addSkyGlow,
} from './drawDefects'

const STARS = starCollection.features
  .map(({ properties, geometry }) => ({
    magnitude: properties.mag,
    vector: createDirection(...geometry.coordinates),
  }))
  .sort((first, second) => first.magnitude - second.magnitude)

const DEFAULT_SCENE = {
  seed: 1,
  raDeg: 83,
  decDeg: 12,
  rollDeg: 30,
  width: 1280,
  height: 960,
  fovDeg: 70,
  distortion: 0.02,
  mirrored: false,
  // The brightest `starCount` stars are drawn, the last of them with this sum of pixel values.
  starCount: 100,
  faintestFlux: 200,
  starSigmaPx: 1.1,
  trailLengthPx: 0,
  backgroundLevel: 25,
  noiseLevel: 2.5,
  // Points like stars that are in no catalog: planets, aircraft and distant lamps.
  falseStarCount: 0,
  hotPixelCount: 0,
  foliageFraction: 0,
  cloudFraction: 0,
  skyGlowLevel: 0,
  lampCount: 0,
  // The sigma of the Moon's halo, or 0 for no Moon.
  moonHaloPx: 0,
  // Refracts the stars as at the North Pole, where altitude equals declination.
  hasAtmosphere: false,
}

/**
 * Renders a star field with the simulator's projection, which shares no code with the
 * solver's. Returns `{frame, locateRay}`. `locateRay(offAxisDeg, bearingDeg)` gives the true
 * `{x, y, raDeg, decDeg}` of a direction that is fixed to the camera.
 */
export function renderField(sceneChanges) {
  const scene = { ...DEFAULT_SCENE, ...sceneChanges }
  const { width, height } = scene
  const random = createRandom(scene.seed)
  const lens = createLens(scene)
  const attitude = composeRotations(
    createRotation([0, 0, 1], scene.raDeg),
    createRotation([0, 1, 0], -scene.decDeg),
    getHolderAttitude({ offAxisDeg: 0, offAxisBearingDeg: 0, rollDeg: -scene.rollDeg })
  )
  const pixels = new Uint8ClampedArray(width * height).fill(scene.backgroundLevel)
  const image = { pixels, width, height }

  const sources = [...projectStars(scene, lens, attitude), ...createFalseStars(scene, random)]
  drawSources(image, sources, scene, random)
  if (scene.moonHaloPx > 0) addMoon(image, scene.moonHaloPx, random)
  if (scene.cloudFraction > 0) addCloud(image, scene.cloudFraction, random)
  if (scene.skyGlowLevel > 0) addSkyGlow(image, scene.skyGlowLevel)
  addFoliage(image, scene.foliageFraction, random)
  if (scene.lampCount > 0) addLamps(image, scene.lampCount, random)
  addHotPixels(image, scene.hotPixelCount, random)
  addNoise(image, scene.noiseLevel, random)

  function locateRay(offAxisDeg = 0, bearingDeg = 0) {
    const ray = createDirection(bearingDeg, 90 - offAxisDeg)
    const vector = vec3.transformQuat([], ray, attitude)
    const coordinates = { raDeg: getLongitudeDeg(vector), decDeg: getLatitudeDeg(vector) }
    return { ...lens.projectVector(ray), ...coordinates }
  }

  return { frame: { pixels: new Uint8Array(pixels.buffer), width, height }, locateRay }
}

function refractVector(vector) {
  const altitudeDeg = getLatitudeDeg(vector)
  return createDirection(getLongitudeDeg(vector), altitudeDeg + Refraction('normal', altitudeDeg))
}

function projectStars({ width, height, starCount, faintestFlux, hasAtmosphere }, lens, attitude) {
  const skyToCamera = quat.conjugate([], attitude)
  const ray = []
  const drawn = []
  for (const { vector, magnitude } of STARS) {
    if (drawn.length === starCount) break
    if (hasAtmosphere && vector[2] < 0) continue
    vec3.transformQuat(ray, hasAtmosphere ? refractVector(vector) : vector, skyToCamera)
    const pixel = lens.projectVector(ray)
    if (pixel && pixel.x >= 0 && pixel.x < width && pixel.y >= 0 && pixel.y < height) {
      drawn.push({ pixel, magnitude })
    }
  }
  return drawn.map(({ pixel, magnitude }) => ({
    ...pixel,
    flux: faintestFlux * 10 ** (0.4 * (drawn.at(-1).magnitude - magnitude)),
  }))
}

// Their fluxes follow the same power law as a field of `starCount` real stars.
function createFalseStars({ width, height, starCount, falseStarCount, faintestFlux }, random) {
  const minRankFraction = 1 / (starCount + falseStarCount)
  return Array.from({ length: falseStarCount }, () => ({
    x: width * random.drawUniform(),
    y: height * random.drawUniform(),
    flux: faintestFlux * Math.max(random.drawUniform(), minRankFraction) ** -0.85,
  }))
}

function drawSources(image, sources, { starSigmaPx, trailLengthPx }, random) {
  const spotCount = 1 + Math.ceil(trailLengthPx / 2)
  const [directionX, directionY] = createDirection(360 * random.drawUniform(), 0)
  for (const { x, y, flux } of sources) {
    const peakLevel = flux / spotCount / (2 * Math.PI * starSigmaPx ** 2)
    for (let spot = 0; spot < spotCount; spot++) {
      const offset = trailLengthPx * ((spot + 0.5) / spotCount - 0.5)
      const center = { x: x + offset * directionX, y: y + offset * directionY }
      drawSpot(image, center, peakLevel, starSigmaPx)
    }
  }
}
