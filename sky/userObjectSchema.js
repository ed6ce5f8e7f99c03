import { z } from 'zod'
import { orbitSchema } from '../utils/orbitSchema'
import { createTarget } from './targetTypes'

export const MAX_USER_OBJECT_NAME_LENGTH = 60
// Someone who adds a comet wants to see it, so it ranks with the fine objects in Best Tonight.
const USER_OBJECT_INTEREST = 4

const commonFields = {
  id: z.string(),
  name: z.string().min(1).max(MAX_USER_OBJECT_NAME_LENGTH),
  addedAt: z.number(),
}

export const userObjectSchema = z.discriminatedUnion('kind', [
  z.object({
    ...commonFields,
    kind: z.literal('custom'),
    raDeg: z.number().min(0).max(360),
    decDeg: z.number().min(-90).max(90),
  }),
  z.object({
    ...commonFields,
    kind: z.literal('comet'),
    orbit: orbitSchema,
    absoluteMagnitude: z.number().nullable().default(null),
    slope: z.number().nullable().default(null),
  }),
])

export function convertUserObjectToTarget({ kind, addedAt, ...fields }) {
  return createTarget({ ...fields, type: kind, interest: USER_OBJECT_INTEREST, isUserObject: true })
}
