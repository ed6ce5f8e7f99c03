import { PROTOCOL_FACTORIES } from '../../../protocols/protocolFactories'
import { startServer } from '../../../protocols/server'
import { createMemorySockets } from '../../support/memorySockets'
import { createVirtualClock } from '../../support/virtualClock'

const PORT = 10001

/** A served telescope at RA 05:35:17, Dec −05:23:28, built from Jest mocks. */
function createMockTelescope(clock) {
  return {
    version: '1.2.3',
    getUniqueId: () => '0b9c5a1e-7f3d-4c21-9e55-2a6f8d1c4b70',
    getTimeMs: clock.getTimeMs,
    getSite: jest.fn(() => ({ latitude: -33.85, longitude: 151.2, elevationM: 40 })),
    getProfile: jest.fn(() => ({ mount: 'altaz', focalLengthMm: 1200 })),
    getPosition: jest.fn(() => ({ raDeg: 83.82, decDeg: -5.391 })),
    getAltAz: jest.fn(() => ({ altitudeDeg: 32.5, azimuthDeg: 42.25 })),
    getSiderealTimeDeg: jest.fn(() => 67.5),
    isSlewing: jest.fn(() => false),
    slewTo: jest.fn(() => null),
    syncTo: jest.fn(() => null),
    abortSlew: jest.fn(),
  }
}

/** Serves the protocol `name` over memory sockets, on a mock telescope and a virtual clock. */
export async function startProtocol(name, { epoch = 'jnow', isAllowed = () => true } = {}) {
  const clock = createVirtualClock('2027-01-07T21:00:00Z')
  const sockets = createMemorySockets()
  const telescope = createMockTelescope(clock)
  const protocol = PROTOCOL_FACTORIES[name]({
    telescope,
    clock,
    getEpoch: () => epoch,
    onCommand() {},
  })
  const server = await startServer({
    sockets,
    clock,
    port: PORT,
    protocol,
    isAllowed,
    onError() {},
  })

  return {
    clock,
    telescope,
    server,
    connect: (remoteAddress) => sockets.connect(PORT, { remoteAddress }),
  }
}

/** Matches coordinates to within 0.002″. */
export function expectCoordinates(raDeg, decDeg) {
  return { raDeg: expect.closeTo(raDeg, 6), decDeg: expect.closeTo(decDeg, 6) }
}
