import { DEGREES_PER_HOUR } from '../../utils/units'
import { REFUSAL_MESSAGES } from '../device'
import {
  AlpacaError,
  ERROR_NUMBERS,
  requireInRange,
  requireSet,
  throwNotImplemented,
} from './alpacaErrors'

const RA_DEC_PARAMETERS = { RightAscension: 'decimal', Declination: 'decimal' }
const ALT_AZ_PARAMETERS = { Azimuth: 'decimal', Altitude: 'decimal' }
const COMMAND_PARAMETERS = { Command: 'text', Raw: 'text' }

// Their parameters are still checked, because a malformed request is an HTTP 400.
const UNIMPLEMENTED_MEMBER_PARAMETERS = {
  commandblind: COMMAND_PARAMETERS,
  commandbool: COMMAND_PARAMETERS,
  commandstring: COMMAND_PARAMETERS,
  declinationrate: { DeclinationRate: 'decimal' },
  doesrefraction: { DoesRefraction: 'boolean' },
  findhome: {},
  guideratedeclination: { GuideRateDeclination: 'decimal' },
  guideraterightascension: { GuideRateRightAscension: 'decimal' },
  moveaxis: { Axis: 'integer', Rate: 'decimal' },
  park: {},
  pulseguide: { Direction: 'integer', Duration: 'integer' },
  rightascensionrate: { RightAscensionRate: 'decimal' },
  setpark: {},
  sideofpier: { SideOfPier: 'integer' },
  slewsettletime: { SlewSettleTime: 'integer' },
  slewtoaltaz: ALT_AZ_PARAMETERS,
  slewtoaltazasync: ALT_AZ_PARAMETERS,
  synctoaltaz: ALT_AZ_PARAMETERS,
  tracking: { Tracking: 'boolean' },
  trackingrate: { TrackingRate: 'integer' },
  unpark: {},
}

const requireRaHours = (hours) => requireInRange('RightAscension', hours, 0, 24)
const requireDecDeg = (decDeg) => requireInRange('Declination', decDeg, -90, 90)

/** Creates a member that passes the stored target to `telescope[methodName]`. */
function createTargetMember(methodName) {
  return {
    run({ telescope, device }) {
      const refusal = telescope[methodName]({
        raDeg: requireSet('TargetRightAscension', device.targetRaHours) * DEGREES_PER_HOUR,
        decDeg: requireSet('TargetDeclination', device.targetDecDeg),
      })
      if (refusal) throw new AlpacaError(ERROR_NUMBERS.invalidOperation, REFUSAL_MESSAGES[refusal])
    },
  }
}

/** Like `createTargetMember`, but it first stores the target from its parameters. */
function createCoordinatesMember(methodName) {
  const targetMember = createTargetMember(methodName)
  return {
    parameters: RA_DEC_PARAMETERS,
    run(context, { RightAscension, Declination }) {
      Object.assign(context.device, {
        targetRaHours: requireRaHours(RightAscension),
        targetDecDeg: requireDecDeg(Declination),
      })
      targetMember.run(context)
    },
  }
}

// A client's site and clock are accepted but never adopted: some send Greenwich unasked.
function createIgnoredSiteMember(name, min, max) {
  return {
    parameters: { [name]: 'decimal' },
    run: (_context, values) => requireInRange(name, values[name], min, max),
  }
}

function setConnected({ client, clientId }, isConnected) {
  if (!isConnected) client.disconnectedClientId = clientId
  else if (clientId === client.disconnectedClientId) client.disconnectedClientId = null
}

const IMPLEMENTED_MEMBERS = {
  connected: {
    parameters: { Connected: 'boolean' },
    run: (context, { Connected }) => setConnected(context, Connected),
  },
  connect: { run: (context) => setConnected(context, true) },
  disconnect: { run: (context) => setConnected(context, false) },
  action: {
    parameters: { Action: 'text', Parameters: 'text' },
    run() {
      throw new AlpacaError(ERROR_NUMBERS.actionNotImplemented, 'No actions are supported')
    },
  },
  sitelatitude: createIgnoredSiteMember('SiteLatitude', -90, 90),
  sitelongitude: createIgnoredSiteMember('SiteLongitude', -180, 180),
  siteelevation: createIgnoredSiteMember('SiteElevation', -300, 10_000),
  utcdate: { parameters: { UTCDate: 'date' }, run() {} },
  targetrightascension: {
    parameters: { TargetRightAscension: 'decimal' },
    run({ device }, { TargetRightAscension }) {
      device.targetRaHours = requireRaHours(TargetRightAscension)
    },
  },
  targetdeclination: {
    parameters: { TargetDeclination: 'decimal' },
    run({ device }, { TargetDeclination }) {
      device.targetDecDeg = requireDecDeg(TargetDeclination)
    },
  },
  // The synchronous slews return at once too: a reply cannot wait for a person to push.
  slewtocoordinates: createCoordinatesMember('slewTo'),
  slewtocoordinatesasync: createCoordinatesMember('slewTo'),
  slewtotarget: createTargetMember('slewTo'),
  slewtotargetasync: createTargetMember('slewTo'),
  synctocoordinates: createCoordinatesMember('syncTo'),
  synctotarget: createTargetMember('syncTo'),
  abortslew: { run: ({ telescope }) => telescope.abortSlew() },
}

/** The writable members and methods of ITelescopeV4, as `{ parameters, run }`. */
export const PUT_MEMBERS = new Map([
  ...Object.entries(IMPLEMENTED_MEMBERS),
  ...Object.entries(UNIMPLEMENTED_MEMBER_PARAMETERS).map(([name, parameters]) => [
    name,
    { parameters, run: throwNotImplemented },
  ]),
])
