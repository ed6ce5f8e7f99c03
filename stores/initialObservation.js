import { createTimeValues } from '../utils/observationForm'
import { getNightStartMs } from '../utils/observationNights'
import { selectActiveTelescope } from './telescopesStore'

const AVERAGE_SEEING = 3

function createNewValues({ services, stores }, target, timeMs) {
  const telescope = selectActiveTelescope(stores.telescopes.getState())
  const [latest] = stores.observations.getState().observations
  const isSameNight = latest?.observedAt >= getNightStartMs(timeMs)

  return {
    id: services.system.createUuid(),
    targetId: target?.id ?? null,
    targetName: target?.name ?? null,
    telescopeId: telescope?.id ?? null,
    telescopeName: telescope?.name ?? null,
    ...createTimeValues(timeMs),
    seeing: isSameNight ? latest.seeing : AVERAGE_SEEING,
    notes: '',
  }
}

/**
 * Returns what the observation form opens with: `{ values, isSaved, isDraft }`. `observationId`
 * names an entry or a draft. With `targetId`, tonight's draft on that target is continued.
 */
export function getInitialObservation(runtime, { observationId, targetId }) {
  const { stores, observer, targets } = runtime
  const { observations } = stores.observations.getState()
  const { drafts } = stores.observationDrafts.getState()
  const timeMs = observer.getTimeMs()

  const draft = drafts.find((item) =>
    observationId
      ? item.id === observationId
      : item.targetId === targetId && item.observedAt >= getNightStartMs(timeMs)
  )
  const saved = observations.find(({ id }) => id === (draft?.id ?? observationId))
  const status = { isSaved: Boolean(saved), isDraft: Boolean(draft) }

  if (draft) return { ...status, values: draft }
  if (saved) return { ...status, values: { ...saved, ...createTimeValues(saved.observedAt) } }
  const target = targetId ? targets.findTarget(targetId) : null
  return { ...status, values: createNewValues(runtime, target, timeMs) }
}
