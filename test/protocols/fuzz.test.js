import { SERVER_NAMES } from '../../stores/connectionsStore'
import { M31_OF_DATE, startAlignedNight } from '../support/servedNight'
import { createBadInputGenerator } from './support/badInputs'
import { createTelescopeClient } from './support/telescopeClients'

const SEED = Number(process.env.FUZZ_SEED ?? 20270107)
const INPUT_COUNT_PER_PROTOCOL = 34_000
const TEST_TIMEOUT_MS = 120_000

// Capturing a stack for each parse error would take most of the run time.
Error.stackTraceLimit = 1

/** LX200 keeps a pending target by address, so parts of two inputs must not share one. */
function formatLoopbackAddress(index) {
  return `127.1.${index >> 8}.${index & 0xff}`
}

test.each(SERVER_NAMES)(
  `${INPUT_COUNT_PER_PROTOCOL} bad %s inputs change neither the target nor the alignment`,
  async (name) => {
    const night = await startAlignedNight()
    const { stores } = night.runtime
    const client = createTelescopeClient(night, name)
    client.slewTo(M31_OF_DATE)
    const { session } = stores.guide.getState()
    const alignment = night.getAlignment()
    const generateWrites = createBadInputGenerator(name, SEED)

    for (let index = 0; index < INPUT_COUNT_PER_PROTOCOL; index++) {
      const writes = generateWrites()
      const connection = night.connect(name, { remoteAddress: formatLoopbackAddress(index) })
      const reply = writes.map(connection.send).join('')
      connection.close()

      const isUnchanged =
        stores.guide.getState().session === session && night.getAlignment() === alignment
      if (!isUnchanged || !connection.isClosed() || reply.includes('HTTP/1.1 500')) {
        throw new Error(`Input ${index} of seed ${SEED}: ${JSON.stringify({ writes, reply })}`)
      }
    }

    // The server is still working, and a valid command would have been noticed.
    client.syncTo(night.getTrueCoordinates())
    expect(night.getAlignment()).not.toBe(alignment)
  },
  TEST_TIMEOUT_MS
)
