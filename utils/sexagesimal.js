/** Returns the degrees or hours of unsigned parts, which may be numbers or numeric strings. */
export function sumSexagesimal(whole, minutes = 0, seconds = 0) {
  return Number(whole) + Number(minutes) / 60 + Number(seconds) / 3600
}

/**
 * Splits degrees or hours into `{ isNegative, whole, minutes, seconds }`. The last of `partCount`
 * parts is rounded to `decimals` and carries upward, so no part reads 60. With a `modulus`, the
 * result wraps into [0, modulus).
 */
export function splitSexagesimal(value, { partCount = 3, decimals = 0, modulus = null } = {}) {
  const stepsPerLastPart = 10 ** decimals
  const stepsPerMinute = stepsPerLastPart * (partCount === 3 ? 60 : 1)
  const stepsPerWhole = stepsPerMinute * 60
  const wrappedValue = modulus === null ? value : ((value % modulus) + modulus) % modulus
  const stepCount = Math.round(Math.abs(wrappedValue) * stepsPerWhole)
  const whole = Math.floor(stepCount / stepsPerWhole)
  const minutes = (stepCount % stepsPerWhole) / stepsPerMinute

  return {
    isNegative: wrappedValue < 0 && stepCount > 0,
    whole: whole === modulus ? 0 : whole,
    minutes: partCount === 3 ? Math.floor(minutes) : minutes,
    seconds: partCount === 3 ? (stepCount % stepsPerMinute) / stepsPerLastPart : 0,
  }
}
