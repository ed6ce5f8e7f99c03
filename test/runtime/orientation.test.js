import { createRuntime } from '../../runtime/createRuntime'
import { createTestServices } from '../support/testServices'

async function startPhone(screenOrientation) {
  const { orientation, services, stores } = await createRuntime(createTestServices())
  stores.settings.getState().updateFields({ screenOrientation })
  return { ...orientation, getLock: () => services.display.stateStore.getState().orientationLock }
}

test('automatic rotation pauses until the last hold is released', async () => {
  const { holdOrientation, getLock } = await startPhone('auto')
  const [releaseFirst, releaseSecond] = [holdOrientation(), holdOrientation()]
  releaseFirst()
  expect(getLock()).toBe('current')
  releaseSecond()
  expect(getLock()).toBe('auto')
})

test('an orientation chosen in Settings wins over a hold', async () => {
  const { holdOrientation, getLock } = await startPhone('landscape')
  holdOrientation()
  expect(getLock()).toBe('landscape')
})
