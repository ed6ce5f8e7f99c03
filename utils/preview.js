import { encodeBackgroundUri, sampleBackground } from './previewBackground'
import { traceHighlights } from './previewHighlights'

const DAY_TINT = { red: 240, green: 244, blue: 255 }
const NIGHT_TINT = { red: 255, green: 0, blue: 0 }

/**
 * Reduces a frame to the strings that FramePreview draws. Pixels must never be a prop: React's
 * development build logs every element of a changed one, which takes seconds for a frame.
 */
export function createPreview(frame, isNight) {
  const background = sampleBackground(frame)

  return {
    id: frame.startMonotonicMs,
    frameWidth: frame.width,
    frameHeight: frame.height,
    backgroundUri: encodeBackgroundUri(background, isNight ? NIGHT_TINT : DAY_TINT),
    highlights: traceHighlights(frame, background),
  }
}
