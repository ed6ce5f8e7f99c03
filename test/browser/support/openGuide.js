import { getStatus } from './observerSteps'
import { openApp } from './openApp'

export const ORION_NEBULA = { raDeg: 83.82, decDeg: -5.39 }

/** Opens Guide on the Orion Nebula, aligned and solved, with the clock paused. */
export async function openGuide(options) {
  const app = await openApp({ setup: 'aligned', nightMode: 'off', ...options })
  await app.pauseClock()
  await app.page.evaluate(async () => {
    const { guide } = await window.skytillerDev.loadRuntime()
    guide.startGuiding('M42')
  })
  await app.page.getByRole('tab', { name: 'Guide' }).click()
  await app.advanceUntilVisible(getStatus(app.page, 'Guiding'))
  return app
}
