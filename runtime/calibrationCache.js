import { MS_PER_MINUTE } from '../utils/units'

const SAVE_INTERVAL_MS = 2 * MS_PER_MINUTE

/**
 * One map of `stores.lens`, whose values change with every solve. It reaches storage at once for
 * a new key, then every SAVE_INTERVAL_MS, and when the solve loop stops.
 */
export function createCalibrationCache({ services, stores }, fieldName) {
  let values = stores.lens.getState()[fieldName]
  let savedAtMs = services.clock.getMonotonicMs()

  function saveValues() {
    if (values === stores.lens.getState()[fieldName]) return
    savedAtMs = services.clock.getMonotonicMs()
    stores.lens.getState().updateFields({ [fieldName]: values })
  }

  function setValue(key, value) {
    if (value === values[key]) return
    const isNewKey = !(key in values)
    values = { ...values, [key]: value }
    if (isNewKey || services.clock.getMonotonicMs() - savedAtMs >= SAVE_INTERVAL_MS) saveValues()
  }

  stores.solve.subscribe(({ isRunning }) => {
    if (!isRunning) saveValues()
  })

  return { getValue: (key) => values[key], setValue }
}
