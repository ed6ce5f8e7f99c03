import { createRuntime } from '../../runtime/createRuntime'
import { getInitialObservation } from '../../stores/initialObservation'
import { MS_PER_DAY } from '../../utils/units'
import { createObservation } from '../support/createObservation'
import { createTestServices } from '../support/testServices'

const TELESCOPE = {
  name: 'Dob',
  type: 'dobsonian',
  mount: 'altaz',
  focalLengthMm: 1200,
  eyepieceFovArcmin: 60,
}

/** Returns a runtime restarted while a note on M42 was half written, and the draft's id. */
async function restartWithDraft() {
  const services = createTestServices()
  const runtime = await createRuntime(services)
  const { values } = getInitialObservation(runtime, { targetId: 'M42' })
  runtime.stores.observationDrafts.getState().saveDraft({ ...values, notes: 'Half writ' })
  await runtime.stores.repository.flushWrites()
  return { runtime: await createRuntime(services), draftId: values.id }
}

test('a new observation has the target, the active telescope and the current time', async () => {
  const runtime = await createRuntime(createTestServices())
  runtime.stores.telescopes.getState().addTelescope(TELESCOPE)

  expect(getInitialObservation(runtime, { targetId: 'M42' }).values).toMatchObject({
    targetName: 'Orion Nebula',
    telescopeName: 'Dob',
    observedAt: runtime.observer.getTimeMs(),
  })
})

test.each([
  ['carries over within a night', 0, 5],
  ['starts at average on a later night', MS_PER_DAY, 3],
])('seeing %s', async (_name, ageMs, expectedSeeing) => {
  const runtime = await createRuntime(createTestServices())
  const observedAt = runtime.observer.getTimeMs() - ageMs
  const { saveObservation } = runtime.stores.observations.getState()
  saveObservation(createObservation({ observedAt, seeing: 5 }))

  expect(getInitialObservation(runtime, {}).values.seeing).toBe(expectedSeeing)
})

test('a draft is continued when its target is logged again after a restart', async () => {
  const { runtime } = await restartWithDraft()

  expect(getInitialObservation(runtime, { targetId: 'M42' }).values.notes).toBe('Half writ')
})

test('logging another target does not take over the draft', async () => {
  const { runtime, draftId } = await restartWithDraft()

  expect(getInitialObservation(runtime, { targetId: 'M31' }).values.id).not.toBe(draftId)
})

test('a draft from an earlier night opens only by its id', async () => {
  const { runtime, draftId } = await restartWithDraft()
  runtime.services.clock.setTimeMs(runtime.observer.getTimeMs() + MS_PER_DAY)

  expect(getInitialObservation(runtime, { targetId: 'M42' }).isDraft).toBe(false)
  expect(getInitialObservation(runtime, { observationId: draftId }).isDraft).toBe(true)
})
