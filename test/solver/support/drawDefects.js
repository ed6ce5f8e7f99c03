import { drawSpot } from '../../../dev/simulator/drawSpot'
import { clampToRange } from '../../../utils/numbers'

// Each function draws on `{pixels, width, height}`, whose pixels saturate (Uint8ClampedArray).

// Drawing a new normal deviate for each pixel would take most of a test's time.
const NOISE_TABLE_LENGTH = 16384
const NOISE_RUN_LENGTH = 61

export function addNoise({ pixels }, sigma, random) {
  const table = Float32Array.from({ length: NOISE_TABLE_LENGTH }, () => sigma * random.drawNormal())
  let tableIndex = 0
  for (let index = 0; index < pixels.length; index++) {
    if (index % NOISE_RUN_LENGTH === 0) {
      tableIndex = Math.floor(random.drawUniform() * (NOISE_TABLE_LENGTH - NOISE_RUN_LENGTH))
    }
    pixels[index] += table[tableIndex++]
  }
}

export function addHotPixels({ pixels }, count, random) {
  for (let index = 0; index < count; index++) {
    pixels[Math.floor(random.drawUniform() * pixels.length)] += 40 + 215 * random.drawUniform()
  }
}

function fillDisk({ pixels, width, height }, center, radiusPx, level) {
  const bottom = Math.min(center.y + radiusPx, height - 1)
  for (let y = Math.max(Math.ceil(center.y - radiusPx), 0); y <= bottom; y++) {
    const halfChord = Math.sqrt(radiusPx ** 2 - (y - center.y) ** 2)
    const left = Math.max(Math.ceil(center.x - halfChord), 0)
    const right = Math.min(Math.floor(center.x + halfChord), width - 1)
    if (left <= right) pixels.fill(level, y * width + left, y * width + right + 1)
  }
}

/** Hides the bottom `fraction` of the image behind leaves, a few of them lit. */
export function addFoliage(image, fraction, random) {
  const { pixels, width, height } = image
  const top = Math.round(height * (1 - fraction))
  pixels.fill(5, top * width)
  const leafCount = (width * (height - top)) / 60
  for (let leaf = 0; leaf < leafCount; leaf++) {
    const x = width * random.drawUniform()
    const y = top + (height - top) * random.drawUniform()
    fillDisk(image, { x, y }, 1 + 4 * random.drawUniform(), 160 * random.drawUniform() ** 6)
  }
}

/** Replaces the bottom fifth of the image with dark ground, and lamps that outshine the stars. */
export function addLamps(image, count, random) {
  const { pixels, width, height } = image
  const top = Math.round(0.8 * height)
  pixels.fill(8, top * width)
  for (let lamp = 0; lamp < count; lamp++) {
    const center = {
      x: width * random.drawUniform(),
      y: top + (height - top) * random.drawUniform(),
    }
    drawSpot(image, center, 60 * 20 ** random.drawUniform(), 1 + random.drawUniform())
  }
}

/** `haloPx` is the sigma of the Moon's halo, whose middle is saturated. */
export function addMoon(image, haloPx, random) {
  const center = {
    x: image.width * (0.2 + 0.6 * random.drawUniform()),
    y: image.height * (0.2 + 0.6 * random.drawUniform()),
  }
  drawSpot(image, center, 600, haloPx)
}

/** Brightens the image toward the bottom edge, where it adds `level`. */
export function addSkyGlow({ pixels }, level) {
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] += level * (index / pixels.length) ** 2
  }
}

/** Hides `fraction` of the image behind soft diagonal bands of bright cloud. */
export function addCloud({ pixels, width, height }, fraction, random) {
  const phase = 2 * Math.PI * random.drawUniform()
  const opacities = Array.from({ length: width + height }, (_, diagonal) => {
    const wave = Math.sin(phase + (4 * Math.PI * diagonal) / width)
    return clampToRange(0.5 + wave - Math.cos(Math.PI * fraction), 0, 1)
  })
  for (let y = 0; y < height; y++) {
    for (let x = 0, index = y * width; x < width; x++, index++) {
      pixels[index] += opacities[x + y] * (120 - pixels[index])
    }
  }
}
