import { z } from 'zod'

export const alignmentSchema = z.object({
  id: z.string(),
  telescopeId: z.string(),
  offsetRaDeg: z.number(),
  offsetDecDeg: z.number(),
  rollDeg: z.number(),
  createdAt: z.number(),
  // The same axis as a pixel of the camera that measured it, which no lens refinement can shift.
  axisPixel: z.object({ x: z.number(), y: z.number() }).nullable().default(null),
  cameraId: z.string().nullable().default(null),
  mirrored: z.boolean().default(false),
})
