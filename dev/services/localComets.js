import { sleep } from '../../utils/sleep'
import { findCometsByName } from '../../utils/mpcElements'
import { SAMPLE_COMETS } from '../samples/comets'

const RESPONSE_DELAY_MS = 400

/** The comet lookup over a sample list. Its outcome is `normal`, `notFound` or `timeout`. */
export function createLocalComets({ clock }) {
  let outcome = 'normal'

  return {
    async fetchCometElements(name) {
      await sleep(RESPONSE_DELAY_MS, clock)
      if (outcome === 'timeout') throw new Error('The comet lookup timed out')
      return outcome === 'notFound' ? [] : findCometsByName(SAMPLE_COMETS, name)
    },
    setOutcome(value) {
      outcome = value
    },
  }
}
