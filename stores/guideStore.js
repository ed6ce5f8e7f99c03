import { z } from 'zod'
import { GUIDE_STATES } from '../guidance/guideState'
import { loadRecordStore } from './recordStore'

const sessionSchema = z.object({
  id: z.string(),
  targetId: z.string(),
  telescopeId: z.string().nullable(),
  state: z.enum(GUIDE_STATES),
  startedAt: z.number(),
  centeredAt: z.number().nullable(),
})

/** The guide session, or null. It is persisted, so that the target survives a restart. */
export function loadGuideStore(repository) {
  const schema = z.object({ session: sessionSchema.nullable().default(null) })
  return loadRecordStore(repository, 'guide', schema)
}
