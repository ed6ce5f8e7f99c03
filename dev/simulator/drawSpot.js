/** A contribution below this level does not change an 8-bit pixel. */
export const MIN_VISIBLE_LEVEL = 0.5

/** Adds a Gaussian spot to `image`, whose `pixels` saturate at 255. */
export function drawSpot({ pixels, width, height }, center, peakLevel, sigmaPx) {
  if (peakLevel <= MIN_VISIBLE_LEVEL) return
  const radiusPx = sigmaPx * Math.sqrt(2 * Math.log(peakLevel / MIN_VISIBLE_LEVEL))
  const left = Math.max(0, Math.ceil(center.x - radiusPx))
  const right = Math.min(width - 1, center.x + radiusPx)
  const top = Math.max(0, Math.ceil(center.y - radiusPx))
  const bottom = Math.min(height - 1, center.y + radiusPx)
  const falloff = -1 / (2 * sigmaPx * sigmaPx)

  for (let y = top; y <= bottom; y++) {
    const dy = y - center.y
    for (let x = left; x <= right; x++) {
      const dx = x - center.x
      pixels[y * width + x] += peakLevel * Math.exp(falloff * (dx * dx + dy * dy))
    }
  }
}
