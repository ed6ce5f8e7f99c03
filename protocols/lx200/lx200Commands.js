import { DEVICE_NAME, FALLBACK_SITE, REFUSAL_MESSAGES } from '../device'
import {
  formatLx200Azimuth,
  formatLx200Hours,
  formatLx200SignedDegrees,
  parseLx200Dec,
  parseLx200Ra,
} from './lx200Angles'

export const ACK = '\x06'

// SkySafari waits about 30 s, and INDI 10 s, unless the reply has exactly this form.
const SET_DATE_REPLY = `1Updating${' '.repeat(8)}planetary data. #${' '.repeat(32)}#`

function getMountLetter({ telescope }) {
  return telescope.getProfile()?.mount === 'eq' ? 'P' : 'A'
}

function getSite({ telescope }) {
  return telescope.getSite() ?? FALLBACK_SITE
}

// The clock is reported in UTC, with a zero offset in `:GG#`.
function getUtcParts({ telescope }) {
  const [date, time] = new Date(telescope.getTimeMs()).toISOString().split(/[T.]/)
  const [year, month, day] = date.split('-')
  return { date: `${month}/${day}/${year.slice(2)}`, time }
}

function getPendingTarget({ client: { raDeg, decDeg } }) {
  return raDeg === null || decDeg === null ? null : { raDeg, decDeg }
}

function slewToPendingTarget(context) {
  const target = getPendingTarget(context)
  const refusal = target
    ? context.telescope.slewTo(target, context.getEpoch())
    : 'invalidCoordinates'
  if (!refusal) return '0'
  // Over TCP, INDI reads only the digit. The rest would shift later replies, swapping RA and Dec.
  return context.hasPolled ? '1' : `1${REFUSAL_MESSAGES[refusal]}#`
}

// LX200 cannot refuse a sync, and the customary object name stalls Stellarium for 10 s.
function syncToPendingTarget(context) {
  const target = getPendingTarget(context)
  if (target) context.telescope.syncTo(target, context.getEpoch())
  return '0#'
}

// Each handler takes the session's context and returns the reply. Keys omit the `:` and `#`.
const PLAIN_COMMANDS = new Map(
  Object.entries({
    [ACK]: getMountLetter,
    GR(context) {
      context.hasPolled = true
      const raDeg = context.client.positionReader.readRaDeg()
      return `${formatLx200Hours(raDeg, context.client.isHighPrecision)}#`
    },
    GD(context) {
      context.hasPolled = true
      const decDeg = context.client.positionReader.readDecDeg()
      return `${formatLx200SignedDegrees(decDeg, context.client.isHighPrecision)}#`
    },
    GA: ({ telescope, client }) =>
      `${formatLx200SignedDegrees(telescope.getAltAz().altitudeDeg, client.isHighPrecision)}#`,
    GZ: ({ telescope, client }) =>
      `${formatLx200Azimuth(telescope.getAltAz().azimuthDeg, client.isHighPrecision)}#`,
    GS: ({ telescope }) => `${formatLx200Hours(telescope.getSiderealTimeDeg(), true)}#`,
    U({ client }) {
      client.isHighPrecision = !client.isHighPrecision
      return ''
    },
    MS: slewToPendingTarget,
    CM: syncToPendingTarget,
    Q({ telescope }) {
      telescope.abortSlew()
      return ''
    },
    D: ({ telescope }) => (telescope.isSlewing() ? '\x7f#' : '#'),
    GW: (context) => `${getMountLetter(context)}T1`,
    GVP: () => `${DEVICE_NAME}#`,
    GVF: ({ telescope }) => `${DEVICE_NAME} ${telescope.version}#`,
    GVN: () => '01.0#',
    GVD: () => 'Jan 07 2027#',
    GVT: () => '00:00:00#',
    Gc: () => '24#',
    GM: () => `${DEVICE_NAME}#`,
    GT: () => '60.1#',
    Gt: (context) => `${formatLx200SignedDegrees(getSite(context).latitude, false)}#`,
    // Meade counts longitude westward.
    Gg: (context) => `${formatLx200SignedDegrees(-getSite(context).longitude, false, 3)}#`,
    GG: () => '+00#',
    GL: (context) => `${getUtcParts(context).time}#`,
    GC: (context) => `${getUtcParts(context).date}#`,
  })
)

// Two-letter commands that take an argument. An invalid coordinate clears the pending one, so that
// a later `:MS#` cannot mix two targets. Site and clock are acknowledged but never adopted.
const SETTER_COMMANDS = new Map(
  Object.entries({
    Sr({ client }, argument) {
      client.raDeg = parseLx200Ra(argument)
      return client.raDeg === null ? '0' : '1'
    },
    Sd({ client }, argument) {
      client.decDeg = parseLx200Dec(argument)
      return client.decDeg === null ? '0' : '1'
    },
    St: () => '1',
    Sg: () => '1',
    SG: () => '1',
    SL: () => '1',
    Sw: () => '1',
    SC: () => SET_DATE_REPLY,
  })
)

/** Runs one command and returns its reply, which is empty for motion and unknown commands. */
export function executeLx200Command(command, context) {
  const handler = PLAIN_COMMANDS.get(command) ?? SETTER_COMMANDS.get(command.slice(0, 2))
  return handler ? handler(context, command.slice(2)) : ''
}
