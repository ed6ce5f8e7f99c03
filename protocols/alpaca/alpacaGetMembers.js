import { DEGREES_PER_HOUR } from '../../utils/units'
import { DEVICE_NAME } from '../device'
import { requireInRange, requireSet, throwNotImplemented } from './alpacaErrors'

const ALIGNMENT_MODES = { altaz: 0, eq: 1 }
const EQUATORIAL_SYSTEM_OF_DATE = 1
const SIDEREAL_DRIVE_RATE = 0

const CONSTANT_VALUES = {
  name: DEVICE_NAME,
  description: 'A hand-pushed telescope, located by plate solving a phone camera',
  driverinfo: 'A slew sets the guide target, and a sync updates the alignment',
  interfaceversion: 4,
  supportedactions: [],
  connecting: false,
  equatorialsystem: EQUATORIAL_SYSTEM_OF_DATE,
  doesrefraction: false,
  athome: false,
  atpark: false,
  // N.I.N.A. refuses to sync, and Cartes du Ciel to slew, unless the mount is tracking.
  tracking: true,
  trackingrate: SIDEREAL_DRIVE_RATE,
  trackingrates: [SIDEREAL_DRIVE_RATE],
  rightascensionrate: 0,
  declinationrate: 0,
  canslew: true,
  canslewasync: true,
  cansync: true,
  canfindhome: false,
  canpark: false,
  canunpark: false,
  canpulseguide: false,
  cansetdeclinationrate: false,
  cansetguiderates: false,
  cansetpark: false,
  cansetpierside: false,
  cansetrightascensionrate: false,
  cansettracking: false,
  canslewaltaz: false,
  canslewaltazasync: false,
  cansyncaltaz: false,
}

function getUtcDate({ telescope }) {
  return new Date(telescope.getTimeMs()).toISOString()
}

function getSiderealHours({ telescope }) {
  return telescope.getSiderealTimeDeg() / DEGREES_PER_HOUR
}

function getSite({ telescope }) {
  return requireSet('The location', telescope.getSite())
}

function getDeviceState(context) {
  const { telescope } = context
  const { raDeg, decDeg } = telescope.getPosition()
  const { altitudeDeg, azimuthDeg } = telescope.getAltAz()
  const utcDate = getUtcDate(context)

  return Object.entries({
    Altitude: altitudeDeg,
    AtHome: CONSTANT_VALUES.athome,
    AtPark: CONSTANT_VALUES.atpark,
    Azimuth: azimuthDeg,
    Declination: decDeg,
    RightAscension: raDeg / DEGREES_PER_HOUR,
    SiderealTime: getSiderealHours(context),
    Slewing: telescope.isSlewing(),
    Tracking: CONSTANT_VALUES.tracking,
    UTCDate: utcDate,
    TimeStamp: utcDate,
  }).map(([Name, Value]) => ({ Name, Value }))
}

function createAxisMember(value) {
  return {
    parameters: { Axis: 'integer' },
    errorValue: value,
    run(_context, { Axis }) {
      requireInRange('Axis', Axis, 0, 2)
      return value
    },
  }
}

const COMPUTED_MEMBERS = {
  connected: { run: ({ client, clientId }) => clientId !== client.disconnectedClientId },
  driverversion: { run: ({ telescope }) => telescope.version.split('.', 2).join('.') },
  devicestate: { run: getDeviceState },
  rightascension: { run: ({ client }) => client.positionReader.readRaDeg() / DEGREES_PER_HOUR },
  declination: { run: ({ client }) => client.positionReader.readDecDeg() },
  altitude: { run: ({ telescope }) => telescope.getAltAz().altitudeDeg },
  azimuth: { run: ({ telescope }) => telescope.getAltAz().azimuthDeg },
  siderealtime: { run: getSiderealHours },
  utcdate: { run: getUtcDate },
  slewing: { run: ({ telescope }) => telescope.isSlewing() },
  alignmentmode: {
    run: ({ telescope }) => ALIGNMENT_MODES[telescope.getProfile()?.mount ?? 'altaz'],
  },
  focallength: {
    run: ({ telescope }) => requireSet('A telescope', telescope.getProfile()).focalLengthMm / 1000,
  },
  sitelatitude: { run: (context) => getSite(context).latitude },
  sitelongitude: { run: (context) => getSite(context).longitude },
  siteelevation: { run: (context) => getSite(context).elevationM },
  targetrightascension: {
    run: ({ device }) => requireSet('TargetRightAscension', device.targetRaHours),
  },
  targetdeclination: { run: ({ device }) => requireSet('TargetDeclination', device.targetDecDeg) },
  canmoveaxis: createAxisMember(false),
  axisrates: createAxisMember([]),
  aperturearea: { run: throwNotImplemented },
  aperturediameter: { run: throwNotImplemented },
  guideratedeclination: { run: throwNotImplemented },
  guideraterightascension: { run: throwNotImplemented },
  sideofpier: { run: throwNotImplemented },
  slewsettletime: { run: throwNotImplemented },
  ispulseguiding: { run: throwNotImplemented, errorValue: false },
  destinationsideofpier: {
    parameters: { RightAscension: 'decimal', Declination: 'decimal' },
    run: throwNotImplemented,
  },
}

/**
 * The readable members of ITelescopeV4. `run(context, parameters)` returns the value. A reply that
 * carries an error still needs a value of the right type: `errorValue`, which defaults to 0.
 */
export const GET_MEMBERS = new Map([
  ...Object.entries(CONSTANT_VALUES).map(([name, value]) => [name, { run: () => value }]),
  ...Object.entries(COMPUTED_MEMBERS),
])
