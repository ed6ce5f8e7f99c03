const SAMPLE_COUNT = 400
// Multiples of the golden ratio spread evenly and do not lock onto one column of an image.
const SAMPLE_FRACTIONS = Array.from({ length: SAMPLE_COUNT }, (_, n) => (n * 0.6180339887) % 1)

/** Returns a fixed sample of indices below `length`. */
export function getSampleIndices(length) {
  return SAMPLE_FRACTIONS.map((fraction) => (fraction * length) | 0)
}

/** Returns the value that `fraction` of `values` lie below, or undefined if there are none. */
export function getQuantile(values, fraction) {
  const index = Math.min(Math.floor(values.length * fraction), values.length - 1)
  return selectValue(values.slice(), index)
}

export function getMedian(values) {
  return getQuantile(values, 0.5)
}

// Quickselect. Sorting is several times slower on Hermes, which calls back for each comparison.
function selectValue(values, targetIndex) {
  let start = 0
  let end = values.length - 1
  while (start < end) {
    const pivot = values[targetIndex]
    let left = start
    let right = end
    while (left <= right) {
      while (values[left] < pivot) left++
      while (values[right] > pivot) right--
      if (left > right) break
      const leftValue = values[left]
      values[left++] = values[right]
      values[right--] = leftValue
    }
    if (right < targetIndex) start = left
    if (left > targetIndex) end = right
  }
  return values[targetIndex]
}
