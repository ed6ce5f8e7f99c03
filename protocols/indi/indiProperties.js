import { DEVICE_NAME } from '../device'

const MAIN_GROUP = 'Main Control'
const ANGLE_FORMAT = { format: '%010.6m', step: 0 }

// GEOGRAPHIC_COORD and TIME_UTC are left out, because KStars would overwrite them.
const PROPERTIES = {
  CONNECTION: {
    type: 'Switch',
    attributes: { label: 'Connection', group: MAIN_GROUP, perm: 'rw', rule: 'OneOfMany' },
    members: { CONNECT: { label: 'Connect' }, DISCONNECT: { label: 'Disconnect' } },
  },
  DRIVER_INFO: {
    type: 'Text',
    attributes: { label: 'Driver Info', group: 'General Info', perm: 'ro' },
    members: {
      DRIVER_NAME: { label: 'Name' },
      DRIVER_EXEC: { label: 'Exec' },
      DRIVER_VERSION: { label: 'Version' },
      DRIVER_INTERFACE: { label: 'Interface' },
    },
  },
  ON_COORD_SET: {
    type: 'Switch',
    attributes: { label: 'On Set', group: MAIN_GROUP, perm: 'rw', rule: 'OneOfMany' },
    members: { TRACK: { label: 'Track' }, SLEW: { label: 'Slew' }, SYNC: { label: 'Sync' } },
  },
  // Stellarium reads the members by index, so RA must come first.
  EQUATORIAL_EOD_COORD: {
    type: 'Number',
    attributes: { label: 'Eq. Coordinates', group: MAIN_GROUP, perm: 'rw' },
    members: {
      RA: { label: 'RA (hh:mm:ss)', min: 0, max: 24, ...ANGLE_FORMAT },
      DEC: { label: 'DEC (dd:mm:ss)', min: -90, max: 90, ...ANGLE_FORMAT },
    },
  },
  TELESCOPE_ABORT_MOTION: {
    type: 'Switch',
    attributes: { label: 'Abort Motion', group: MAIN_GROUP, perm: 'rw', rule: 'AtMostOne' },
    members: { ABORT: { label: 'Abort' } },
  },
}

export const PROPERTY_NAMES = Object.keys(PROPERTIES)

// INDI's own parser knows these named entities.
const XML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' }

function escapeXml(value) {
  return String(value).replace(/[&<>"]/g, (character) => XML_ENTITIES[character])
}

function formatAttributes(attributes) {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${name}="${escapeXml(value)}"`)
    .join('')
}

function formatElement(tagName, attributes, content) {
  return `<${tagName}${formatAttributes(attributes)}>${content}</${tagName}>\n`
}

function formatValue(value) {
  if (typeof value === 'boolean') return value ? 'On' : 'Off'
  return typeof value === 'number' ? value.toFixed(8) : escapeXml(value)
}

/** Formats a `def…Vector`. `values` holds a boolean, number or string for each member. */
export function formatDefinition(name, { state, values }, timestamp) {
  const { type, attributes, members } = PROPERTIES[name]
  const memberElements = Object.entries(members).map(([member, memberAttributes]) =>
    formatElement(`def${type}`, { name: member, ...memberAttributes }, formatValue(values[member]))
  )
  return formatElement(
    `def${type}Vector`,
    { device: DEVICE_NAME, name, ...attributes, state, timeout: 0, timestamp },
    `\n${memberElements.join('')}`
  )
}

/** Formats a `set…Vector`, with an optional `message` for the client's log. */
export function formatUpdate(name, { state, values, message }, timestamp) {
  const { type, members } = PROPERTIES[name]
  const memberElements = Object.keys(members).map((member) =>
    formatElement(`one${type}`, { name: member }, formatValue(values[member]))
  )
  return formatElement(
    `set${type}Vector`,
    { device: DEVICE_NAME, name, state, timestamp, message },
    `\n${memberElements.join('')}`
  )
}

export function formatPingReply(uid) {
  return `<pingReply${formatAttributes({ uid })}/>\n`
}
