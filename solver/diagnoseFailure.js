/** Returns the likeliest reason that a frame did not solve. */
export function diagnoseFailure(image) {
  if (image.backgroundLevel > 180) return 'skyTooBright'
  if (image.starCount === 0) return 'noStars'
  if (image.starCount < 8) return 'tooFewStars'
  return 'noMatch'
}
