import { z } from 'zod'
import { createNameField, createNumberField } from './formFields'
import {
  EYEPIECE_FOV_RANGE_ARCMIN,
  FOCAL_LENGTH_RANGE_MM,
  MAX_TELESCOPE_NAME_LENGTH,
  telescopeSchema,
} from './telescopeSchema'
import { ARCMIN_PER_DEGREE } from './units'

function createFocalLengthField(t) {
  return createNumberField(t, { ...FOCAL_LENGTH_RANGE_MM, isInteger: true, unit: 'mm' })
}

/** Returns the form's text for `telescope`, or for a new one when it is undefined. */
export function getTelescopeFormValues(telescope) {
  return {
    name: telescope?.name ?? '',
    type: telescope?.type ?? 'dobsonian',
    mount: telescope?.mount ?? 'altaz',
    focalLengthMm: String(telescope?.focalLengthMm ?? ''),
    eyepieceFovArcmin: String(telescope?.eyepieceFovArcmin ?? 60),
    reverseLeftRight: telescope?.reverseLeftRight ?? false,
  }
}

export function createTelescopeFormSchema(t) {
  return telescopeSchema.omit({ id: true, createdAt: true }).extend({
    name: createNameField(t, MAX_TELESCOPE_NAME_LENGTH),
    focalLengthMm: createFocalLengthField(t),
    eyepieceFovArcmin: createNumberField(t, { ...EYEPIECE_FOV_RANGE_ARCMIN, unit: '′' }),
  })
}

/** Parses to `{ focalLengthMm, eyepieceFovArcmin }`: the apparent field over the magnification. */
export function createEyepieceFormSchema(t) {
  return z
    .object({
      focalLengthMm: createFocalLengthField(t),
      eyepieceFocalLengthMm: createNumberField(t, { min: 2, max: 60, unit: 'mm' }),
      apparentFovDeg: createNumberField(t, { min: 25, max: 120, unit: '°' }),
    })
    .transform(({ focalLengthMm, eyepieceFocalLengthMm, apparentFovDeg }) => ({
      focalLengthMm,
      eyepieceFovArcmin: Math.round(
        (ARCMIN_PER_DEGREE * apparentFovDeg * eyepieceFocalLengthMm) / focalLengthMm
      ),
    }))
}
