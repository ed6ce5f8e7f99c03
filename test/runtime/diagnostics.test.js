import { createRuntime } from '../../runtime/createRuntime'
import { createTestServices } from '../support/testServices'

/** Launches the app with `settings`, solves 300 frames, and returns the events that it sent. */
async function collectEvents({ settings, isOnline = true }) {
  const services = createTestServices()
  services.network.setOnline(isOnline)
  await services.storage.setItem(
    'skytiller/settings',
    JSON.stringify({ format: 1, data: settings })
  )
  const { stores } = await createRuntime(services)

  for (let durationMs = 300; durationMs > 0; durationMs -= 1) {
    stores.solve.setState({ result: { solved: false, image: {}, durationMs } })
  }
  await services.clock.advance(0)
  return services.diagnostics.stateStore.getState().events
}

test('nothing is sent until the user opts in', async () => {
  expect(await collectEvents({ settings: {} })).toEqual([])
})

test('events hold the app version and timings, and nothing else', async () => {
  const settings = { diagnosticsOptIn: true, latitude: 45, longitude: 7 }
  expect(await collectEvents({ settings })).toEqual([
    { name: 'startup', appVersion: '1.0.0', durationMs: 0 },
    { name: 'solves', appVersion: '1.0.0', medianMs: 151, maxMs: 300 },
  ])
})

test('events are dropped while offline', async () => {
  expect(await collectEvents({ settings: { diagnosticsOptIn: true }, isOnline: false })).toEqual([])
})
