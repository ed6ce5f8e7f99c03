import { z } from 'zod'

export const TELESCOPE_TYPES = ['dobsonian', 'refractor', 'reflector', 'other']
export const MOUNT_TYPES = ['altaz', 'eq']
export const MAX_TELESCOPE_NAME_LENGTH = 40
export const FOCAL_LENGTH_RANGE_MM = { min: 100, max: 5000 }
export const EYEPIECE_FOV_RANGE_ARCMIN = { min: 5, max: 180 }

export const telescopeSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(MAX_TELESCOPE_NAME_LENGTH),
  type: z.enum(TELESCOPE_TYPES),
  mount: z.enum(MOUNT_TYPES),
  focalLengthMm: z.int().min(FOCAL_LENGTH_RANGE_MM.min).max(FOCAL_LENGTH_RANGE_MM.max),
  eyepieceFovArcmin: z
    .number()
    .min(EYEPIECE_FOV_RANGE_ARCMIN.min)
    .max(EYEPIECE_FOV_RANGE_ARCMIN.max),
  reverseLeftRight: z.boolean().default(false),
  createdAt: z.number(),
})
