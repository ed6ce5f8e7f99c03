import { encodeBackgroundUri, sampleBackground } from './previewBackground'
import { traceHighlights } from './previewHighlights'

// Well below full brightness: a washed-out frame must not dazzle, or hide what is drawn over it.
const DAY_TINT = { red: 140, green: 144, blue: 155 }
const NIGHT_TINT = { red: 120, green: 0, blue: 0 }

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
