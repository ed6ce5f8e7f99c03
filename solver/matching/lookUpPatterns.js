import { getBucket, getSizeCode, RATIO_BIN_COUNT, RATIO_CHECK_SCALE } from './pattern'

// `getBucket` is a sum of one term for each bin, so the inner loops add tabulated terms instead.
const BINS = Uint32Array.from({ length: RATIO_BIN_COUNT + 1 }, (_, bin) => bin)
const BUCKET_TERMS_1 = BINS.map((bin) => getBucket(0, bin, 0, 0))
const BUCKET_TERMS_2 = BINS.map((bin) => getBucket(0, 0, bin, 0))
const BUCKET_TERMS_3 = BINS.map((bin) => getBucket(0, 0, 0, bin))

/**
 * Appends to `patternIds` the indexed patterns that resemble `edges` (six, ascending): their
 * ratios agree within `tolerance`, and their size is within the range of the lens `guess`.
 */
export function lookUpPatterns(starIndex, edges, tolerance, guess, patternIds) {
  const { bucketOffsets, patternChecks } = starIndex
  const longestEdge = edges[5]
  const minSizeCode = getSizeCode(longestEdge * guess.minScale)
  const maxSizeCode = getSizeCode(longestEdge * guess.maxScale)

  const checkScale = RATIO_CHECK_SCALE / longestEdge
  const checkMargin = tolerance * RATIO_CHECK_SCALE + 0.5
  const maxSquaredError = checkMargin * checkMargin
  const check0 = edges[0] * checkScale
  const check2 = edges[2] * checkScale
  const check4 = edges[4] * checkScale

  const binScale = RATIO_BIN_COUNT / longestEdge
  const binMargin = tolerance * RATIO_BIN_COUNT
  const min0 = (edges[0] * binScale - binMargin) | 0
  const max0 = (edges[0] * binScale + binMargin) | 0
  const min1 = (edges[1] * binScale - binMargin) | 0
  const max1 = (edges[1] * binScale + binMargin) | 0
  const min2 = (edges[2] * binScale - binMargin) | 0
  const max2 = (edges[2] * binScale + binMargin) | 0
  const min3 = (edges[3] * binScale - binMargin) | 0
  const max3 = (edges[3] * binScale + binMargin) | 0

  for (let bin3 = min3; bin3 <= max3; bin3++) {
    for (let bin2 = min2; bin2 <= max2 && bin2 <= bin3; bin2++) {
      for (let bin1 = min1; bin1 <= max1 && bin1 <= bin2; bin1++) {
        const firstBucket = BUCKET_TERMS_1[bin1] + BUCKET_TERMS_2[bin2] + BUCKET_TERMS_3[bin3]
        for (let bin0 = min0; bin0 <= max0 && bin0 <= bin1; bin0++) {
          const endOffset = 4 * bucketOffsets[firstBucket + bin0 + 1]
          for (
            let offset = 4 * bucketOffsets[firstBucket + bin0];
            offset < endOffset;
            offset += 4
          ) {
            const sizeCode = patternChecks[offset]
            // A bucket is sorted by descending size.
            if (sizeCode < minSizeCode) break
            if (sizeCode > maxSizeCode) continue
            const error4 = patternChecks[offset + 3] - check4
            if (error4 * error4 > maxSquaredError) continue
            const error0 = patternChecks[offset + 1] - check0
            const error2 = patternChecks[offset + 2] - check2
            if (error0 * error0 + error2 * error2 <= maxSquaredError) patternIds.push(offset / 4)
          }
        }
      }
    }
  }
}
