import { createRuntime } from '../../runtime/createRuntime'
import { SERVER_NAMES } from '../../stores/connectionsStore'
import { MS_PER_HOUR } from '../../utils/units'
import { formatHttpRequest, parseHttpResponse } from '../protocols/support/clientMessages'
import { startAlignedServedNight, startServedNight } from '../support/servedNight'
import { setPremium } from '../support/setPremium'
import { createTestServices } from '../support/testServices'
import { createVirtualClock } from '../support/virtualClock'

const WIFI = { name: 'wlan0', address: '192.168.1.20', prefixLength: 24 }
const CELLULAR = { name: 'rmnet_data0', address: '10.40.0.7', prefixLength: 24 }
const WIFI_PEER = { localAddress: WIFI.address, remoteAddress: '192.168.1.31' }

function listListeningServers({ services, stores }) {
  const { serverPorts } = stores.settings.getState()
  return SERVER_NAMES.filter((name) => services.sockets.isListening(serverPorts[name]))
}

function getServerState({ stores }, name) {
  return stores.connections.getState().servers[name]
}

async function setForeground({ simulator, clock }, isForeground) {
  simulator.setConditions({ isForeground })
  await clock.advance(0)
}

/** Starts a new runtime on the storage of `night`, `delayMs` later. */
async function restartApp(night, delayMs) {
  await night.clock.advance(0)
  const clock = createVirtualClock(night.clock.getTimeMs() + delayMs)
  const { storage, billing } = night.services
  const runtime = await createRuntime(createTestServices({ clock, storage, billing }))
  await clock.advance(0)
  return runtime
}

describe('switches and ports', () => {
  test('a fresh install listens on nothing', async () => {
    const runtime = await createRuntime(createTestServices())
    await setPremium(runtime, true)
    await runtime.services.clock.advance(0)
    expect(listListeningServers(runtime)).toEqual([])
  })

  test('solving runs until the last server is turned off', async () => {
    const { runtime } = await startServedNight()
    const runningStates = []
    for (const name of SERVER_NAMES) {
      await runtime.servers.setEnabled(name, false)
      runningStates.push(runtime.stores.solve.getState().isRunning)
    }
    expect(runningStates).toEqual([true, true, false])
  })

  test('a running server moves to a new port', async () => {
    const { runtime, services } = await startServedNight()
    await runtime.servers.setPort('lx200', 4030)
    expect([10001, 4030].map(services.sockets.isListening)).toEqual([false, true])
  })

  test("moving to another server's port turns it off as in use", async () => {
    const { runtime, getPort } = await startServedNight()
    await runtime.servers.setPort('lx200', getPort('indi'))
    expect(getServerState(runtime, 'lx200')).toEqual({ isOn: false, error: 'portInUse' })
    expect(getServerState(runtime, 'indi')).toEqual({ isOn: true, error: null })
  })

  test('a server whose socket fails is shown as failed', async () => {
    const { runtime, services, clock, getPort } = await startServedNight()
    services.sockets.failServer(getPort('alpaca'))
    await clock.advance(0)
    expect(getServerState(runtime, 'alpaca')).toEqual({ isOn: false, error: 'failed' })
    expect(listListeningServers(runtime)).toEqual(['lx200', 'indi'])
  })

  test.each([true, false])('rapid toggling that ends with %s leaves that state', async (isOn) => {
    const { runtime } = await startServedNight()
    await Promise.all(
      [false, true, !isOn, isOn].map((value) => runtime.servers.setEnabled('indi', value))
    )
    expect(getServerState(runtime, 'indi')).toEqual({ isOn, error: null })
    expect(listListeningServers(runtime).includes('indi')).toBe(isOn)
  })
})

describe('premium', () => {
  test('a lapse stops the servers, their clients and the camera', async () => {
    const { runtime, clock, connect } = await startServedNight()
    const connection = connect('indi')
    await setPremium(runtime, false)
    await clock.advance(0)

    expect(listListeningServers(runtime)).toEqual([])
    expect(connection.isClosed()).toBe(true)
    expect(runtime.stores.solve.getState().isRunning).toBe(false)
  })

  test('a free user cannot turn a server on', async () => {
    const runtime = await createRuntime(createTestServices())
    await runtime.servers.setEnabled('lx200', true)
    expect(listListeningServers(runtime)).toEqual([])
  })
})

describe('leaving and returning', () => {
  test('the servers close in the background', async () => {
    const night = await startServedNight()
    await setForeground(night, false)
    expect(listListeningServers(night.runtime)).toEqual([])
  })

  test('the servers that were on listen again on return', async () => {
    const night = await startServedNight()
    await night.runtime.servers.setEnabled('alpaca', false)
    await setForeground(night, false)
    await setForeground(night, true)
    expect(listListeningServers(night.runtime)).toEqual(['lx200', 'indi'])
  })

  test('a short absence at the end of a 14-hour night does not turn them off', async () => {
    const night = await startServedNight()
    night.clock.setTimeMs(night.clock.getTimeMs() + 14 * MS_PER_HOUR)
    await setForeground(night, false)
    await setForeground(night, true)
    expect(listListeningServers(night.runtime)).toEqual(SERVER_NAMES)
  })

  test.each([
    [1, SERVER_NAMES],
    [13, []],
    [-48, []],
  ])('a restart after %d h restores %j', async (hours, expectedNames) => {
    const runtime = await restartApp(await startServedNight(), hours * MS_PER_HOUR)
    expect(listListeningServers(runtime)).toEqual(expectedNames)
  })

  test("Alpaca's UniqueID survives a restart", async () => {
    const night = await startServedNight()
    const request = formatHttpRequest('GET', '/management/v1/configureddevices')
    const readUniqueId = ({ services }) =>
      parseHttpResponse(services.sockets.connect(night.getPort('alpaca')).send(request)).json
        .Value[0].UniqueID

    const uniqueId = readUniqueId(night)
    expect(uniqueId).toHaveLength(36)
    expect(readUniqueId(await restartApp(night, 0))).toBe(uniqueId)
  })
})

describe('local network only', () => {
  let night

  async function setInterfaces(listInterfaces) {
    jest
      .spyOn(night.services.networkInterfaces, 'listInterfaces')
      .mockImplementation(listInterfaces)
    await night.clock.advance(3000)
  }

  beforeEach(async () => {
    night = await startServedNight({ cameraPermission: 'denied' })
    await setInterfaces(async () => [WIFI, CELLULAR])
  })

  afterEach(() => jest.restoreAllMocks())

  test('a peer on Wi-Fi is served', () => {
    expect(night.connect('lx200', WIFI_PEER).send(':GVP#')).toBe('Skytiller#')
  })

  test('a peer on mobile data is refused', () => {
    const peer = { localAddress: CELLULAR.address, remoteAddress: '10.40.0.8' }
    expect(night.connect('lx200', peer).isClosed()).toBe(true)
  })

  test.each([
    ['Wi-Fi is lost', async () => [CELLULAR]],
    ['the interfaces cannot be listed', () => Promise.reject(new Error('getifaddrs failed'))],
  ])('only loopback clients stay when %s', async (_description, listInterfaces) => {
    const connections = [night.connect('indi', WIFI_PEER), night.connect('indi')]
    await setInterfaces(listInterfaces)
    expect(connections.map((connection) => connection.isClosed())).toEqual([true, false])
  })
})

describe('activity', () => {
  test('lists the client and its last command', async () => {
    const { runtime, connect } = await startServedNight()
    connect('lx200').send(':GR#:GD#')
    expect(runtime.servers.getActivity()).toMatchObject({
      clients: [{ serverName: 'lx200', address: '127.0.0.1' }],
      lastCommand: { serverName: 'lx200', text: ':GD#' },
    })
  })

  test.each([
    ['noCamera', () => startServedNight({ cameraPermission: 'denied' })],
    ['notAligned', () => startServedNight()],
    ['live', () => startAlignedServedNight()],
  ])('reports the position as %s', async (status, startScenario) => {
    const { runtime } = await startScenario()
    expect(runtime.servers.getActivity().position.status).toBe(status)
  })
})
