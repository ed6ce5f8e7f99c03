import { EquatorFromVector, RotateVector, Rotation_EQJ_EQD, Vector } from 'astronomy-engine'
import { createDirection, getAngleDeg } from '../../dev/simulator/geometry'
import { SERVER_NAMES } from '../../stores/connectionsStore'
import { setPremium } from './setPremium'
import { startNight } from './simulatedNight'

const CAPELLA_ID = 'HIP24608'
export const M31_J2000 = { raDeg: 10.685, decDeg: 41.269 }
/** Where M31 stands on 2027-01-07 in coordinates of date, as a planetarium would send it. */
export const M31_OF_DATE = { raHours: 11.058 / 15, decDeg: 41.418 }
export const NEVER_RISING_COORDINATES = { raHours: 0, decDeg: -80 }

/** The angle between two `{ raHours, decDeg }`. */
export function getSeparationArcmin(...positions) {
  const directions = positions.map(({ raHours, decDeg }) => createDirection(raHours * 15, decDeg))
  return 60 * getAngleDeg(...directions)
}

/**
 * `startNight` for a subscriber with all three servers on, and nothing else holding the solve loop.
 * The servers listen on memory sockets, unless `sockets` and `serverPorts` are given.
 */
export async function startServedNight({ sockets, serverPorts, ...options } = {}) {
  const night = await startNight(options)
  const { clock, simulator, services, runtime } = night
  const { stores } = runtime
  if (sockets) services.sockets = sockets
  if (serverPorts) stores.settings.getState().updateFields({ serverPorts })
  const getPort = (name) => stores.settings.getState().serverPorts[name]

  await setPremium(runtime, true)
  await Promise.all(SERVER_NAMES.map((name) => runtime.servers.setEnabled(name, true)))
  night.releaseLoop()

  return {
    ...night,
    getPort,
    connect: (name, addresses) => services.sockets.connect(getPort(name), addresses),
    getTargetName: () => runtime.guide.getReadout().target?.name,
    getLastRequest: () => stores.connections.getState().lastRequest,
    getAlignment: () => stores.telescopes.getState().alignments.at(-1),

    /** Where the tube truly points, in coordinates of date. It uses none of the app's code. */
    getTrueCoordinates() {
      const date = new Date(clock.getTimeMs())
      const j2000Vector = new Vector(...simulator.getTruePointing().vector, date)
      const { ra, dec } = EquatorFromVector(RotateVector(Rotation_EQJ_EQD(date), j2000Vector))
      return { raHours: ra, decDeg: dec }
    },
  }
}

/** `startServedNight`, aligned on Capella and still pointing at it. */
export async function startAlignedServedNight(options) {
  const night = await startServedNight(options)
  await night.alignOn(CAPELLA_ID)
  return night
}
