import { z } from 'zod'

export const alignmentSchema = z.object({
  id: z.string(),
  telescopeId: z.string(),
  offsetRaDeg: z.number(),
  offsetDecDeg: z.number(),
  rollDeg: z.number(),
  createdAt: z.number(),
})
