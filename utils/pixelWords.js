/**
 * Views 8-bit `pixels` as 32-bit words of four pixels each, which quarters the iterations of a
 * full-frame loop. Copies, with zero padding, only when `pixels` is not word-aligned.
 */
export function getPixelWords(pixels) {
  if (pixels.byteOffset % 4 === 0 && pixels.length % 4 === 0) {
    return new Int32Array(pixels.buffer, pixels.byteOffset, pixels.length / 4)
  }
  const words = new Int32Array(Math.ceil(pixels.length / 4))
  new Uint8Array(words.buffer).set(pixels)
  return words
}
