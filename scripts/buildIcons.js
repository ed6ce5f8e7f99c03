// Draws the app icons and the splash image into assets/images/ from the mark in theme/mark.js.
import path from 'node:path'
import sharp from 'sharp'
import { MARK } from '../theme/mark'
import { dayPalette, nightPalette } from '../theme/palettes'

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images')
const BRAND_COLORS = { color: dayPalette.foreground, starColor: dayPalette.accent }
const WHITE = { color: '#ffffff', starColor: '#ffffff' }

// `markFraction` is the mark's share of the image's width.
const IMAGES = [
  { name: 'icon', sizePx: 1024, markFraction: 0.72, background: dayPalette.page, ...BRAND_COLORS },
  // Android may mask all but a circle of 61% of an adaptive icon, and 67% of a splash image.
  { name: 'adaptive-icon', sizePx: 1024, markFraction: 0.54, ...BRAND_COLORS },
  { name: 'notification-icon', sizePx: 96, markFraction: 0.96, ...WHITE },
  // The splash shows before night mode is known, so it is always a dim red.
  {
    name: 'splash',
    sizePx: 1024,
    markFraction: 0.62,
    color: nightPalette.faint,
    starColor: nightPalette.muted,
  },
]

function createSvg({ sizePx, markFraction, color, starColor }) {
  const viewSize = MARK.size / markFraction
  const origin = (MARK.size - viewSize) / 2

  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
         viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
      <path d="${MARK.wheelPath}" fill="none" stroke="${color}"
            stroke-width="${MARK.strokeWidth}" stroke-linecap="round"/>
      <path d="${MARK.starPath}" fill="${starColor}"/>
    </svg>`
}

async function buildIcons() {
  for (const image of IMAGES) {
    const { name, background } = image
    // The App Store rejects an icon that has an alpha channel.
    await sharp(Buffer.from(createSvg(image)))
      .flatten(background ? { background } : false)
      .png()
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`))
  }
}

buildIcons()
