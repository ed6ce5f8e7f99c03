import { z } from 'zod'
import { formatDeclination, formatRightAscension } from '../utils/formatAngles'
import { createNameField, createNumberField, createParsedField } from '../utils/formFields'
import { formatJulianDate, parsePerihelionDate } from '../utils/julianDate'
import { ORBIT_RANGES } from '../utils/orbitSchema'
import { parseDeclination, parseRightAscension } from '../utils/parseCoordinates'
import { MAX_USER_OBJECT_NAME_LENGTH } from './userObjectSchema'

const ABSOLUTE_MAGNITUDE_RANGE = { min: -10, max: 35 }
const SLOPE_RANGE = { min: 0, max: 50 }

function formatOptional(value, format = String) {
  return Number.isFinite(value) ? format(value) : ''
}

/** Returns the form's text for a stored user object, or for as much of one as is known. */
export function createUserObjectValues({ kind, name = '', orbit = {}, ...fields }) {
  return {
    kind,
    name,
    raDeg: formatOptional(fields.raDeg, formatRightAscension),
    decDeg: formatOptional(fields.decDeg, formatDeclination),
    tp: formatOptional(orbit.tp, formatJulianDate),
    q: formatOptional(orbit.q),
    e: formatOptional(orbit.e),
    w: formatOptional(orbit.w),
    om: formatOptional(orbit.om),
    i: formatOptional(orbit.i),
    epoch: formatOptional(orbit.epoch, formatJulianDate),
    absoluteMagnitude: formatOptional(fields.absoluteMagnitude),
    slope: formatOptional(fields.slope),
  }
}

/** Returns the schema that checks the form's text and turns it into a user object's fields. */
export function createUserObjectFormSchema(t) {
  const nameField = createNameField(t, MAX_USER_OBJECT_NAME_LENGTH)
  const createAngleField = (range) => createNumberField(t, { ...range, unit: '°' })

  const customSchema = z.object({
    kind: z.literal('custom'),
    name: nameField,
    raDeg: createParsedField(t, parseRightAscension),
    decDeg: createParsedField(t, parseDeclination),
  })
  const cometSchema = z
    .object({
      kind: z.literal('comet'),
      name: nameField,
      tp: createParsedField(t, parsePerihelionDate),
      q: createNumberField(t, { ...ORBIT_RANGES.q, unit: 'au' }),
      e: createNumberField(t, ORBIT_RANGES.e),
      w: createAngleField(ORBIT_RANGES.w),
      om: createAngleField(ORBIT_RANGES.om),
      i: createAngleField(ORBIT_RANGES.i),
      epoch: createParsedField(t, parsePerihelionDate, { isOptional: true }),
      absoluteMagnitude: createNumberField(t, { ...ABSOLUTE_MAGNITUDE_RANGE, isOptional: true }),
      slope: createNumberField(t, { ...SLOPE_RANGE, isOptional: true }),
    })
    .transform(({ kind, name, absoluteMagnitude, slope, ...orbit }) => ({
      kind,
      name,
      orbit,
      absoluteMagnitude,
      slope,
    }))

  return z.discriminatedUnion('kind', [customSchema, cometSchema])
}
