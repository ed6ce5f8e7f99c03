import { SERVER_NAMES } from '../../../stores/connectionsStore'
import { M31_OF_DATE, startAlignedServedNight } from '../../support/servedNight'
import { createBadInputGenerator } from './badInputs'
import { createTelescopeClient } from './telescopeClients'

/** LX200 keeps a pending target by address, so parts of two inputs must not share one. */
function formatLoopbackAddress(index) {
  return `127.${1 + (index >> 16)}.${(index >> 8) & 0xff}.${index & 0xff}`
}

/** Sends bad inputs to the server `name`, and throws on the first one that has an effect. */
function fuzzServer(night, name, { seed, inputCount }) {
  const client = createTelescopeClient(night, name)
  const getSession = () => night.runtime.stores.guide.getState().session
  client.slewTo(M31_OF_DATE)
  const [session, alignment] = [getSession(), night.getAlignment()]
  const generateWrites = createBadInputGenerator(name, seed)

  for (let index = 0; index < inputCount; index++) {
    const writes = generateWrites()
    const connection = night.connect(name, { remoteAddress: formatLoopbackAddress(index) })
    const wasAccepted = !connection.isClosed()
    const reply = writes.map(connection.send).join('')
    connection.close()

    const isUnchanged = getSession() === session && night.getAlignment() === alignment
    if (!wasAccepted || !isUnchanged || reply.includes('HTTP/1.1 500')) {
      throw new Error(
        `${name} input ${index} of seed ${seed}: ${JSON.stringify({ writes, reply })}`
      )
    }
  }

  client.syncTo(night.getTrueCoordinates())
  return { name, acceptsValidSync: night.getAlignment() !== alignment }
}

// Usage: node -r esbuild-register fuzzServers.js <seed> <input count for each server>
startAlignedServedNight().then((night) => {
  const [seed, inputCount] = process.argv.slice(2).map(Number)
  const results = SERVER_NAMES.map((name) => fuzzServer(night, name, { seed, inputCount }))
  console.log(JSON.stringify(results))
})
