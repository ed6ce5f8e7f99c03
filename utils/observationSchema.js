import { z } from 'zod'

/** From very poor to excellent. */
export const SEEING_LEVELS = [1, 2, 3, 4, 5]
export const MAX_NOTES_LENGTH = 2000

/** The names are copies, so that an entry outlives its target and its telescope. */
export const observationSchema = z.object({
  id: z.string(),
  targetId: z.string(),
  targetName: z.string(),
  telescopeId: z.string().nullable(),
  telescopeName: z.string().nullable(),
  observedAt: z.number(),
  seeing: z.literal(SEEING_LEVELS),
  notes: z.string().max(MAX_NOTES_LENGTH),
})

/**
 * The observation form's values as typed, valid or not. `id` is the id of the observation that
 * saving will create or replace. `observedAt` is the time at which the form opened.
 */
export const observationDraftSchema = observationSchema.extend({
  targetId: z.string().nullable(),
  targetName: z.string().nullable(),
  dateText: z.string(),
  timeText: z.string(),
  notes: z.string(),
})
