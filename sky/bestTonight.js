import { vec3 } from 'gl-matrix'
import { MS_PER_MINUTE } from '../utils/units'
import { RADIANS_PER_DEGREE } from './angles'
import { getMoonPhase } from './moon'
import { MIN_SUN_ALTITUDES_DEG } from './night'
import { createObserverFrame } from './observerFrame'
import { MOON } from './planets'
import { getApparentAltitudeDeg } from './refraction'
import { getSunAltitudeDeg } from './sun'
import { getTargetMagnitude, getTargetVector } from './targetPosition'
import { isPlanetOrMoon } from './targetTypes'
import { convertVectorToAltAz, getSeparationDeg } from './vectors'

/** Below this, the air blurs and dims a target noticeably. */
export const MIN_GOOD_ALTITUDE_DEG = 25
const MIN_ALTITUDE_SINE = Math.sin(MIN_GOOD_ALTITUDE_DEG * RADIANS_PER_DEGREE)
// A circumpolar target can be lowest in mid-hour. Between these samples it dips by under 0.02°,
// which is less than refraction lifts it.
const SAMPLE_OFFSETS_MINUTES = [0, 60, 30, 15, 45]
// Moonlight washes out faint objects within this angle at full Moon, and in proportion before it.
const FULL_MOON_GLOW_RADIUS_DEG = 45
const MIN_BRIGHT_MOON_FRACTION = 0.25

function getMoonGlow(frame) {
  const vector = getTargetVector(MOON, frame)
  const { illuminatedFraction } = getMoonPhase(frame.timeMs)
  const isBright =
    illuminatedFraction >= MIN_BRIGHT_MOON_FRACTION && vec3.dot(vector, frame.zenith) > 0
  return { vector, radiusDeg: isBright ? illuminatedFraction * FULL_MOON_GLOW_RADIUS_DEG : 0 }
}

function staysHighEnough({ getCosine }, index, frames) {
  return frames.every((frame) => getCosine(index, frame.zenith, frame) > MIN_ALTITUDE_SINE)
}

function createSuggestion(target, magnitude, frame, moonGlow) {
  const vector = getTargetVector(target, frame)
  const airless = convertVectorToAltAz(
    vec3.transformQuat([0, 0, 0], vector, frame.j2000ToHorizontal)
  )
  const altitudeDeg = getApparentAltitudeDeg(airless.altitudeDeg)
  const moonSeparationDeg = getSeparationDeg(vector, moonGlow.vector)
  const isDiffuse = !isPlanetOrMoon(target) && target.type !== 'doubleStar'
  return {
    target,
    score: target.interest * 2 - magnitude + altitudeDeg / 30,
    magnitude,
    altitudeDeg,
    azimuthDeg: airless.azimuthDeg,
    moonSeparationDeg,
    isNearBrightMoon: isDiffuse && moonSeparationDeg < moonGlow.radiusDeg,
  }
}

/**
 * Ranks what stays above 25° for the next hour at `magLimit` or brighter, by
 * interest × 2 − magnitude + altitude / 30. The Sun must be below −12°, or below −6° for the
 * planets and the Moon. Single stars are left out, because they would fill the top of the list.
 */
export function rankSuggestions(collections, frame, magLimit) {
  const sunAltitudeDeg = getSunAltitudeDeg(frame)
  if (sunAltitudeDeg >= MIN_SUN_ALTITUDES_DEG.civil) return []
  const isDark = sunAltitudeDeg < MIN_SUN_ALTITUDES_DEG.nautical
  const frames = SAMPLE_OFFSETS_MINUTES.map((minutes) =>
    createObserverFrame(frame.site, frame.timeMs + minutes * MS_PER_MINUTE)
  )
  const moonGlow = getMoonGlow(frame)

  const suggestions = []
  for (const collection of collections) {
    collection.targets.forEach((target, index) => {
      if (target.type === 'star' || !(isDark || isPlanetOrMoon(target))) return
      const magnitude = target.magnitude ?? getTargetMagnitude(target, frame.timeMs)
      if (magnitude === null || magnitude > magLimit) return
      if (!staysHighEnough(collection, index, frames)) return
      suggestions.push(createSuggestion(target, magnitude, frame, moonGlow))
    })
  }
  return suggestions.sort((first, second) => second.score - first.score)
}
