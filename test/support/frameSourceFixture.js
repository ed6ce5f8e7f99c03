import { createSimulator } from '../../dev/simulator/createSimulator'
import { createFrameSource } from '../../runtime/frameSource'
import { loadStores } from '../../stores/loadStores'
import { createTestServices } from './testServices'
import { createVirtualClock } from './virtualClock'

/**
 * Starts a frame source on a small simulated camera, with no solver. `manualOverrides` replaces
 * functions of the manual adapter, or removes it when null. Other options are the simulator's.
 */
export async function startFrameSource({ manualOverrides = {}, phone, ...conditions } = {}) {
  const clock = createVirtualClock()
  const simulator = createSimulator({
    clock,
    phone: { width: 64, height: 48, ...phone },
    ...conditions,
  })
  const { camera } = simulator.services
  camera.manual = manualOverrides && { ...camera.manual, ...manualOverrides }
  const services = createTestServices({ clock, ...simulator.services })
  const stores = await loadStores(services)
  const frameSource = await createFrameSource({ services, stores })
  let frames = []
  frameSource.start((frame) => frames.push(frame))

  return {
    camera,
    clock,
    frameSource,
    setConditions: simulator.setConditions,
    getState: stores.camera.getState,
    setPreset: (exposurePreset) => stores.settings.getState().updateFields({ exposurePreset }),

    /** Advances the clock and resolves to the frames that were delivered meanwhile. */
    async collectFrames(durationMs) {
      frames = []
      await clock.advance(durationMs)
      return frames
    },
  }
}
