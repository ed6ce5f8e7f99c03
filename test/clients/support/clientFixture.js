import { setTimeout as sleep } from 'node:timers/promises'
import { SERVER_NAMES } from '../../../stores/connectionsStore'
import { getSeparationArcmin, startAlignedServedNight } from '../../support/servedNight'
import { exchangeMessage, findServerPorts, LOOPBACK_ADDRESS } from '../../support/tcpClient'
import { createIndiClient, startIndiServer } from './indiTools'
import { createRecordedSockets } from './recordedSockets'

const POLL_INTERVAL_MS = 100
const MAX_POLL_COUNT = 200
const POSITION_TOLERANCE_ARCMIN = 2

const LX200_DEVICE_NAMES = {
  indi_lx200basic: 'LX200 Basic',
  indi_lx200generic: 'Standard LX200',
}

/**
 * Starts the app, aligned on Capella, and an INDI `client` that reaches it by `route`: an LX200
 * driver's name, `direct` to the INDI server, or `chained` to it through indiserver.
 */
export async function startClientFixture(route) {
  const sockets = createRecordedSockets()
  const night = await startAlignedServedNight({ sockets, serverPorts: await findServerPorts() })

  const lx200DeviceName = LX200_DEVICE_NAMES[route]
  const driver = lx200DeviceName ? route : `Skytiller@${LOOPBACK_ADDRESS}:${night.getPort('indi')}`
  const indiServer = route === 'direct' ? null : await startIndiServer(driver)
  const port = indiServer?.port ?? night.getPort('indi')
  const client = createIndiClient(port, lx200DeviceName ?? 'Skytiller')

  /** The clients run in real time, so the app's clock advances in step while this waits. */
  async function waitUntil(isDone) {
    for (let pollCount = 0; !(await isDone()); pollCount++) {
      if (pollCount === MAX_POLL_COUNT) throw new Error(`Timed out waiting for: ${isDone}`)
      await Promise.all([sleep(POLL_INTERVAL_MS), night.clock.advance(POLL_INTERVAL_MS)])
    }
  }

  async function getClientErrorArcmin() {
    return getSeparationArcmin(await client.readCoordinates(), night.getTrueCoordinates())
  }

  return {
    ...night,
    client,
    exchanges: sockets.exchanges,
    waitUntil,
    isAppSlewing: async () => (await exchangeMessage(night.getPort('lx200'), ':D#')) !== '#',
    waitForSlewState: (state) => waitUntil(async () => (await client.readSlewState()) === state),
    waitForTruePosition: () =>
      waitUntil(async () => (await getClientErrorArcmin()) < POSITION_TOLERANCE_ARCMIN),

    async connectClient() {
      await waitUntil(client.isReachable)
      if (lx200DeviceName) {
        const address = `${LOOPBACK_ADDRESS};${night.getPort('lx200')}`
        await client.writeProperty('CONNECTION_MODE.CONNECTION_TCP=On')
        await client.writeProperty(`DEVICE_ADDRESS.ADDRESS;PORT=${address}`)
        await client.writeProperty('DEVICE_LAN_SEARCH.INDI_DISABLED=On')
      }
      await client.writeProperty('CONNECTION.CONNECT=On')
      await waitUntil(async () => (await client.readProperty('CONNECTION._STATE')) === 'Ok')
    },

    async stop() {
      await indiServer?.stop()
      await Promise.all(SERVER_NAMES.map((name) => night.runtime.servers.setEnabled(name, false)))
    },
  }
}
