import { DEGREES_PER_HOUR } from '../../utils/units'
import { DEVICE_NAME, REFUSAL_MESSAGES } from '../device'
import { parseIndiNumber } from './indiNumbers'

const TELESCOPE_INTERFACE_BIT = '1'

/** Returns the first of `memberNames` that a `newSwitchVector` turns on. */
function findSwitchTurnedOn({ children }, memberNames) {
  return children
    .filter(({ name, text }) => name === 'oneSwitch' && text.trim() === 'On')
    .map(({ attributes }) => attributes.name)
    .find((name) => memberNames.includes(name))
}

/** Returns a member of a `newNumberVector`: NaN when it is malformed, undefined when absent. */
function findNumber({ children }, memberName) {
  const member = children.find(
    ({ name, attributes }) => name === 'oneNumber' && attributes.name === memberName
  )
  return member && parseIndiNumber(member.text)
}

/** The state of the INDI telescope device. A `client` is `{ isConnected }`, one per connection. */
export function createIndiDevice(telescope) {
  let coordinateMode = 'TRACK'

  const propertyReaders = {
    // KStars draws no crosshair unless the state is Ok.
    CONNECTION: ({ isConnected }) => ({
      state: isConnected ? 'Ok' : 'Idle',
      values: { CONNECT: isConnected, DISCONNECT: !isConnected },
    }),
    DRIVER_INFO: () => ({
      state: 'Idle',
      values: {
        DRIVER_NAME: DEVICE_NAME,
        DRIVER_EXEC: DEVICE_NAME.toLowerCase(),
        DRIVER_VERSION: telescope.version,
        DRIVER_INTERFACE: TELESCOPE_INTERFACE_BIT,
      },
    }),
    ON_COORD_SET: () => ({
      state: 'Ok',
      values: { TRACK: false, SLEW: false, SYNC: false, [coordinateMode]: true },
    }),
    EQUATORIAL_EOD_COORD() {
      const { raDeg, decDeg } = telescope.getPosition()
      return {
        state: telescope.isSlewing() ? 'Busy' : 'Ok',
        values: { RA: raDeg / DEGREES_PER_HOUR, DEC: decDeg },
      }
    },
    TELESCOPE_ABORT_MOTION: () => ({ state: 'Ok', values: { ABORT: false } }),
  }

  // A member that the client leaves out keeps its current value.
  function writeCoordinates(message) {
    const writtenRaHours = findNumber(message, 'RA')
    const writtenDecDeg = findNumber(message, 'DEC')
    if (writtenRaHours === undefined && writtenDecDeg === undefined) return 'invalidCoordinates'

    const position = telescope.getPosition()
    const raDeg = writtenRaHours === undefined ? position.raDeg : writtenRaHours * DEGREES_PER_HOUR
    const decDeg = writtenDecDeg ?? position.decDeg
    const isInRange = raDeg >= 0 && raDeg <= 360 && Math.abs(decDeg) <= 90
    if (!isInRange) return 'invalidCoordinates'
    const target = { raDeg, decDeg }
    return coordinateMode === 'SYNC' ? telescope.syncTo(target) : telescope.slewTo(target)
  }

  return {
    /** Returns `{ state, values }` of a property, as `client` sees it. */
    readProperty: (name, client) => propertyReaders[name](client),

    /** Applies a `new…Vector`. Returns the updates to publish, as `{ name, state?, message? }`. */
    writeProperty(message, client) {
      const { name } = message.attributes

      switch (`${message.name} ${name}`) {
        case 'newSwitchVector CONNECTION': {
          const choice = findSwitchTurnedOn(message, ['CONNECT', 'DISCONNECT'])
          if (choice) client.isConnected = choice === 'CONNECT'
          return [{ name }]
        }
        case 'newSwitchVector ON_COORD_SET':
          coordinateMode = findSwitchTurnedOn(message, ['TRACK', 'SLEW', 'SYNC']) ?? coordinateMode
          return [{ name }]
        case 'newSwitchVector TELESCOPE_ABORT_MOTION':
          if (findSwitchTurnedOn(message, ['ABORT'])) telescope.abortSlew()
          return [{ name }, { name: 'EQUATORIAL_EOD_COORD' }]
        case 'newNumberVector EQUATORIAL_EOD_COORD': {
          const refusal = writeCoordinates(message)
          return [refusal ? { name, state: 'Alert', message: REFUSAL_MESSAGES[refusal] } : { name }]
        }
        default:
          return []
      }
    },
  }
}
