import { parseIndiNumber } from '../../protocols/indi/indiNumbers'
import {
  formatIndiCoordinates,
  formatIndiMode,
  formatIndiWrite,
  GET_PROPERTIES,
  SLEW_MESSAGES,
} from './support/clientMessages'
import { expectCoordinates, startProtocol } from './support/startProtocol'

const ALL_DEFINITIONS = [
  'defSwitchVector CONNECTION Ok',
  'defTextVector DRIVER_INFO Idle',
  'defSwitchVector ON_COORD_SET Ok',
  'defNumberVector EQUATORIAL_EOD_COORD Ok',
  'defSwitchVector TELESCOPE_ABORT_MOTION Ok',
]

let clock, telescope, connect, client

beforeEach(async () => {
  ;({ clock, telescope, connect } = await startProtocol('indi'))
  client = connect()
})

/** Returns "tag property state" for each vector in `xml`. */
function listVectors(xml) {
  const matches = xml.matchAll(/<(\w+Vector) device="Skytiller" name="(\w+)".* state="(\w+)"/g)
  return [...matches].map((match) => match.slice(1).join(' '))
}

/** Returns "member=value" for each vector member in `xml`. */
function listMembers(xml) {
  const matches = xml.matchAll(/<\w+ name="(\w+)"[^>]*>([^<]*)</g)
  return [...matches].map(([, name, value]) => `${name}=${value}`)
}

describe('definitions', () => {
  test.each([
    GET_PROPERTIES,
    '<getProperties version="1.7" device="*"/>',
    '<getProperties version="1.7" device="Skytiller"></getProperties>',
  ])('%j defines the five properties, each time', (request) => {
    expect(listVectors(client.send(request))).toEqual(ALL_DEFINITIONS)
    expect(listVectors(client.send(request))).toEqual(ALL_DEFINITIONS)
  })

  test('the stream may open with an XML declaration', () => {
    const reply = client.send(`<?xml version="1.0" encoding="UTF-8"?>\n${GET_PROPERTIES}`)
    expect(listVectors(reply)).toEqual(ALL_DEFINITIONS)
  })

  test('the members have the values and order that KStars and Stellarium rely on', () => {
    expect(listMembers(client.send(GET_PROPERTIES))).toEqual([
      ...['CONNECT=On', 'DISCONNECT=Off'],
      ...['DRIVER_NAME=Skytiller', 'DRIVER_EXEC=skytiller'],
      ...['DRIVER_VERSION=1.2.3', 'DRIVER_INTERFACE=1'],
      ...['TRACK=On', 'SLEW=Off', 'SYNC=Off'],
      ...['RA=5.58800000', 'DEC=-5.39100000'],
      'ABORT=Off',
    ])
  })

  test('a request may name one property', () => {
    const reply = client.send('<getProperties device="Skytiller" name="CONNECTION"/>')
    expect(listVectors(reply)).toEqual(['defSwitchVector CONNECTION Ok'])
  })

  test.each([
    '<getProperties version="1.7" device="CCD Simulator"/>',
    '<enableBLOB device="Skytiller">Never</enableBLOB>',
    SLEW_MESSAGES.indi.replace('Skytiller', 'Other Mount'),
    formatIndiWrite('Number', 'GEOGRAPHIC_COORD', { LAT: 51.5, LONG: 0 }),
  ])('%j is ignored', (message) => {
    expect(client.send(message)).toBe('')
    expect(client.isClosed()).toBe(false)
  })

  test('a ping is answered, and its id stays text', () => {
    expect(client.send(`<pingRequest uid='"/>&lt;a&amp;'/>`)).toBe(
      '<pingReply uid="&quot;/&gt;&lt;a&amp;"/>\n'
    )
  })
})

describe('updates', () => {
  test('a silent client gets the position every second, indefinitely', async () => {
    client.send(GET_PROPERTIES)
    await clock.advance(120_000)
    expect(listVectors(client.readText())).toEqual(
      Array(120).fill('setNumberVector EQUATORIAL_EOD_COORD Ok')
    )
  })

  test('every client sees the position as Busy during a slew', () => {
    const otherClient = connect()
    otherClient.send(GET_PROPERTIES)
    telescope.isSlewing.mockReturnValue(true)
    const reply = client.send(SLEW_MESSAGES.indi)
    expect(listVectors(reply)).toEqual(['setNumberVector EQUATORIAL_EOD_COORD Busy'])
    expect(otherClient.readText()).toBe(reply)
  })

  test('every client learns of a mode change', () => {
    client.send(GET_PROPERTIES)
    connect().send(formatIndiMode('SYNC'))
    expect(listMembers(client.readText())).toEqual(['TRACK=Off', 'SLEW=Off', 'SYNC=On'])
  })

  test('a disconnect stops the updates of that client only', async () => {
    const otherClient = connect()
    otherClient.send(GET_PROPERTIES)
    const reply = client.send(formatIndiWrite('Switch', 'CONNECTION', { DISCONNECT: 'On' }))
    await clock.advance(1000)
    expect(listMembers(reply + client.readText())).toEqual(['CONNECT=Off', 'DISCONNECT=On'])
    expect(listVectors(otherClient.readText())).toEqual(['setNumberVector EQUATORIAL_EOD_COORD Ok'])
  })
})

describe('writes', () => {
  test("Stellarium's burst of SYNC, coordinates and TRACK is handled in order", () => {
    const syncBurst = [
      formatIndiWrite('Switch', 'ON_COORD_SET', { TRACK: 'Off', SLEW: 'Off', SYNC: 'On' }),
      formatIndiCoordinates({ RA: '5:30:00', DEC: '-0:30' }),
      formatIndiMode('TRACK'),
    ]
    client.send(syncBurst.join('') + SLEW_MESSAGES.indi)
    expect(telescope.syncTo.mock.calls).toEqual([[expectCoordinates(82.5, -0.5)]])
    expect(telescope.slewTo.mock.calls).toEqual([[expectCoordinates(187.5, 20.25)]])
  })

  test('a write of RA alone keeps the current declination', () => {
    client.send(formatIndiCoordinates({ RA: 6 }))
    expect(telescope.slewTo).toHaveBeenCalledWith(expectCoordinates(90, -5.391))
  })

  test.each([{}, { RA: 25, DEC: 0 }, { RA: 1, DEC: -91 }, { RA: 1, DEC: 'north' }, { RA: '' }])(
    'the coordinates %j raise an Alert',
    (values) => {
      const reply = client.send(formatIndiCoordinates(values))
      expect(listVectors(reply)).toEqual(['setNumberVector EQUATORIAL_EOD_COORD Alert'])
      expect(telescope.slewTo).not.toHaveBeenCalled()
    }
  )

  test('a refused slew raises an Alert with the reason', () => {
    telescope.slewTo.mockReturnValue('nearSun')
    expect(client.send(SLEW_MESSAGES.indi)).toMatch(/state="Alert".* message="[^"]*the Sun"/)
  })

  test('an abort is carried out and acknowledged', () => {
    const reply = client.send(formatIndiWrite('Switch', 'TELESCOPE_ABORT_MOTION', { ABORT: 'On' }))
    expect(telescope.abortSlew).toHaveBeenCalledTimes(1)
    expect(listVectors(reply)).toEqual([
      'setSwitchVector TELESCOPE_ABORT_MOTION Ok',
      'setNumberVector EQUATORIAL_EOD_COORD Ok',
    ])
  })

  test.each([
    ['5:30:00', 5.5],
    ['-0:30', -0.5],
    ['\n +5 30 36 ', 5.51],
    ['-1.5e-1', -0.15],
    ['5:60', NaN],
    ['5:-30', NaN],
    ['1:2:3:4', NaN],
    ['0x10', NaN],
    ['5,5', NaN],
  ])('the number %j is %d', (text, expected) => {
    expect(parseIndiNumber(text)).toBe(expected)
  })
})

test.each([
  ['a DOCTYPE', '<!DOCTYPE a [<!ENTITY b "c">]>'],
  ['three levels', '<a><b><c/></b></a>'],
  ['an element over 16 KiB', `<a>${' '.repeat(16 * 1024)}</a>`],
  ['a mismatched end tag', SLEW_MESSAGES.indi.replace('</newNumberVector', '</other')],
  ['an unknown entity', '<a>&b;</a>'],
])('%s closes the connection before anything is carried out', (_description, xml) => {
  client.send(xml + SLEW_MESSAGES.indi)
  expect(client.isClosed()).toBe(true)
  expect(telescope.slewTo).not.toHaveBeenCalled()
})
