import { z } from 'zod'

// Wide enough for sungrazers (q near 0.001 au) and interstellar comets (e above 6).
export const ORBIT_RANGES = {
  e: { min: 0, max: 20 },
  q: { min: 0.001, max: 100 },
  i: { min: 0, max: 180 },
  om: { min: 0, max: 360 },
  w: { min: 0, max: 360 },
}

function createRangeSchema({ min, max }) {
  return z.number().min(min).max(max)
}

/** Ecliptic J2000 elements in au and degrees. `tp` and `epoch` are Julian dates (TT). */
export const orbitSchema = z.object({
  e: createRangeSchema(ORBIT_RANGES.e),
  q: createRangeSchema(ORBIT_RANGES.q),
  i: createRangeSchema(ORBIT_RANGES.i),
  om: createRangeSchema(ORBIT_RANGES.om),
  w: createRangeSchema(ORBIT_RANGES.w),
  tp: z.number(),
  epoch: z.number().nullable().default(null),
})
