import { getAngleDeg, getLatitudeDeg, clampToRange } from './geometry'

// Levels are pixel values in an exposure of 1 s at ISO 1600.
const SUBURB_ZENITH_LEVEL = 18
const FULL_MOON_SKY_LEVEL = 25
const FULL_MOON_HALO_LEVEL = 2500
const FULL_MOON_FLARE_LEVEL = 900
const HALO_RADIUS_DEG = 3
// Flare inside the lens fades as the Moon moves this far from the optical axis.
const FLARE_RADIUS_DEG = 16
const FULL_MOON_MAGNITUDE = -12.7
// Twilight equals suburban sky glow here, and brightens by a magnitude per degree.
const TWILIGHT_REFERENCE_ALTITUDE_DEG = -13
const FULL_DAYLIGHT_ALTITUDE_DEG = 3
const EXTINCTION_MAGNITUDES_PER_AIRMASS = 0.2
const GROUND_REFLECTANCE = 0.15
// Wider than a cell of the background grid, where a sharp edge would show as steps.
const HORIZON_FADE_RADIANS = 0.08
const CLOUD_GLOW_GAIN = 0.8

export function convertMagnitudeToFlux(magnitude) {
  return 10 ** (-0.4 * magnitude)
}

/** Returns 0 in a gap and 1 behind solid cloud. `cloudCover` is roughly the covered fraction. */
export function getCloudOpacity([x, y, z], cloudCover) {
  if (cloudCover === 0) return 0
  const pattern = Math.sin(7 * x + 3 * z) + Math.sin(6 * y - 4 * x + 1) + Math.sin(9 * z + 5 * y)
  return clampToRange(pattern - 3 + 7 * cloudCover, 0, 1)
}

/** Returns the fraction of a source's light that passes the air and the cloud. */
export function getTransmission(direction, cloudCover) {
  const airmass = 1 / (direction[2] + 0.025)
  const airTransmission = convertMagnitudeToFlux(EXTINCTION_MAGNITUDES_PER_AIRMASS * (airmass - 1))
  return airTransmission * (1 - getCloudOpacity(direction, cloudCover))
}

/** Returns a function from a direction to its diffuse level: sky glow, twilight and moonlight. */
export function createDiffuseLight(sky, opticalAxis, { skyGlow, cloudCover }) {
  const sunAltitudeDeg = Math.min(
    getLatitudeDeg(sky.getDirection('Sun')),
    FULL_DAYLIGHT_ALTITUDE_DEG
  )
  const twilightLevel =
    SUBURB_ZENITH_LEVEL * convertMagnitudeToFlux(TWILIGHT_REFERENCE_ALTITUDE_DEG - sunAltitudeDeg)

  const moonDirection = sky.getDirection('Moon')
  const moonFlux =
    moonDirection[2] > 0
      ? convertMagnitudeToFlux(sky.getMoonMagnitude() - FULL_MOON_MAGNITUDE) *
        getTransmission(moonDirection, cloudCover)
      : 0
  const flareLevel =
    FULL_MOON_FLARE_LEVEL *
    Math.exp(-((getAngleDeg(moonDirection, opticalAxis) / FLARE_RADIUS_DEG) ** 2))

  function getMoonLevel(direction) {
    if (moonFlux === 0) return 0
    const haloDistance = getAngleDeg(direction, moonDirection) / HALO_RADIUS_DEG
    const haloLevel = FULL_MOON_HALO_LEVEL / (1 + haloDistance ** 2)
    return moonFlux * (FULL_MOON_SKY_LEVEL + haloLevel + flareLevel)
  }

  return function getDiffuseLevel(direction) {
    const horizonGain = 1 + 1.5 * (1 - Math.abs(direction[2])) ** 2
    const cloudGain = 1 + CLOUD_GLOW_GAIN * getCloudOpacity(direction, cloudCover)
    const glowLevel = skyGlow * SUBURB_ZENITH_LEVEL * cloudGain
    const skyLevel = (glowLevel + twilightLevel) * horizonGain + getMoonLevel(direction)
    return skyLevel * clampToRange(1 + direction[2] / HORIZON_FADE_RADIANS, GROUND_REFLECTANCE, 1)
  }
}
