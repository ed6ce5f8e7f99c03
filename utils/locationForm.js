import { z } from 'zod'
import { createNumberField, createParsedField } from './formFields'
import { parseLatitude, parseLongitude } from './parseCoordinates'
import { DEGREES_PER_HOUR } from './units'

// Civil time is within this of solar time almost everywhere, summer time included.
const MAX_ZONE_ERROR_HOURS = 3

/** The choices of `settings.lengthUnit`, each with the range of elevations found on land. */
export const LENGTH_UNITS = {
  meters: { unit: 'm', metersPerUnit: 1, min: -500, max: 9000 },
  feet: { unit: 'ft', metersPerUnit: 0.3048, min: -1640, max: 29528 },
}

/** Converts meters to a whole number of `lengthUnit`. */
export function convertElevation(elevationM, lengthUnit) {
  return Math.round(elevationM / LENGTH_UNITS[lengthUnit].metersPerUnit)
}

/** Returns the schema that turns the typed fields into `{ latitude, longitude, elevationM }`. */
export function createLocationFormSchema(t, lengthUnit) {
  const { metersPerUnit, ...elevationRange } = LENGTH_UNITS[lengthUnit]

  return z
    .object({
      latitude: createParsedField(t, parseLatitude),
      longitude: createParsedField(t, parseLongitude),
      elevation: createNumberField(t, { ...elevationRange, isInteger: true, isOptional: true }),
    })
    .transform(({ elevation, ...coordinates }) => ({
      ...coordinates,
      elevationM: Math.round((elevation ?? 0) * metersPerUnit),
    }))
}

/** Returns the text of each field for `site`, which may be null. */
export function getLocationFormValues(site, lengthUnit) {
  if (!site) return { latitude: '', longitude: '', elevation: '' }

  // Four decimals are 11 m on the ground.
  const formatCoordinate = (angleDeg) => String(Number(angleDeg.toFixed(4)))
  return {
    latitude: formatCoordinate(site.latitude),
    longitude: formatCoordinate(site.longitude),
    elevation: String(convertElevation(site.elevationM, lengthUnit)),
  }
}

function fitsTimeZone(longitudeDeg, utcOffsetHours) {
  const errorHours = Math.abs(longitudeDeg / DEGREES_PER_HOUR - utcOffsetHours)
  return Math.min(errorHours, Math.abs(24 - errorHours)) <= MAX_ZONE_ERROR_HOURS
}

/** Returns whether the time zone fits `longitudeDeg` only with east and west swapped. */
export function isLongitudeMirrored(longitudeDeg, utcOffsetHours) {
  return !fitsTimeZone(longitudeDeg, utcOffsetHours) && fitsTimeZone(-longitudeDeg, utcOffsetHours)
}
