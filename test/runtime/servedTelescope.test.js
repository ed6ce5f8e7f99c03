import { Equator, Observer } from 'astronomy-engine'
import { SERVER_NAMES } from '../../stores/connectionsStore'
import {
  formatHttpRequest,
  GET_PROPERTIES,
  parseHttpResponse,
} from '../protocols/support/clientMessages'
import { createTelescopeClient } from '../protocols/support/telescopeClients'
import {
  getSeparationArcmin,
  M31_J2000,
  M31_OF_DATE,
  NEVER_RISING_COORDINATES,
  startAlignedServedNight,
  startServedNight,
} from '../support/servedNight'

const POINTING_TOLERANCE_ARCMIN = 2
const OBSERVER = new Observer(45, 7, 300)

function getBodyCoordinates(bodyName, { clock }) {
  const { ra, dec } = Equator(bodyName, new Date(clock.getTimeMs()), OBSERVER, true, true)
  return { raHours: ra, decDeg: dec }
}

function offsetDeclination({ raHours, decDeg }, offsetDeg) {
  return { raHours, decDeg: decDeg + offsetDeg }
}

describe('position', () => {
  describe('with the phone 5° off axis, aligned on Capella and pushed to Rigel', () => {
    let night

    beforeAll(async () => {
      night = await startAlignedServedNight({ phone: { offAxisDeg: 5 } })
      await night.moveTo('Rigel')
    })

    test.each(SERVER_NAMES)("%s serves the tube's axis, of date", (name) => {
      const served = createTelescopeClient(night, name).readCoordinates()
      expect(getSeparationArcmin(served, night.getTrueCoordinates())).toBeLessThan(
        POINTING_TOLERANCE_ARCMIN
      )
    })

    test.each([
      ['altitude', 'altitudeDeg'],
      ['azimuth', 'azimuthDeg'],
    ])("the %s is the tube's", (member, key) => {
      const reply = createTelescopeClient(night, 'alpaca').send(formatHttpRequest('GET', member))
      expect(parseHttpResponse(reply).json.Value).toBeCloseTo(
        night.simulator.getTruePointing()[key],
        1
      )
    })
  })

  test.each([
    [45, 90],
    [-35, -90],
  ])('before an alignment, latitude %d° serves the pole at %d°', async (latitude, decDeg) => {
    const night = await startServedNight({ site: { latitude } })
    const positions = SERVER_NAMES.map((name) =>
      createTelescopeClient(night, name).readCoordinates()
    )
    expect(positions).toEqual(SERVER_NAMES.map(() => ({ raHours: 0, decDeg })))
  })

  test('a solve between :GR# and :GD# does not split the pair', async () => {
    const night = await startAlignedServedNight({ phone: { hasGyroscope: false } })
    const connection = night.connect('lx200')
    const getDecDeg = () => createTelescopeClient(night, 'indi').readCoordinates().decDeg
    night.simulator.pointAt('Rigel')

    let raReply
    await night.advanceUntil(() => {
      if (getDecDeg() < 0) return true
      raReply = connection.send(':GR#')
    })

    expect(raReply + connection.send(':GD#')).toMatch(/^05:18:\d\d#\+46\*0\d:\d\d#$/)
    expect(connection.send(':GR#:GD#')).toMatch(/^05:15:\d\d#-08\*\d\d:\d\d#$/)
  })

  test('while the camera is off, the position drifts across the sky as a resting tube does', async () => {
    const night = await startAlignedServedNight()
    const client = createTelescopeClient(night, 'lx200')
    client.readCoordinates()
    night.simulator.setConditions({ isCameraInterrupted: true })
    await night.clock.advance(60_000)

    const served = client.readCoordinates()
    expect(night.runtime.pointing.getPointing()).toBeNull()
    expect(getSeparationArcmin(served, night.getTrueCoordinates())).toBeLessThan(
      POINTING_TOLERANCE_ARCMIN
    )
  })

  test('while the camera is off, the position is the last one solved, not the last one read', async () => {
    const night = await startAlignedServedNight()
    const client = createTelescopeClient(night, 'lx200')
    client.readCoordinates()
    await night.moveTo(M31_J2000)
    night.simulator.setConditions({ isCameraInterrupted: true })
    await night.clock.advance(1000)

    expect(getSeparationArcmin(client.readCoordinates(), night.getTrueCoordinates())).toBeLessThan(
      POINTING_TOLERANCE_ARCMIN
    )
  })

  test('the J2000 choice applies to LX200 alone', async () => {
    const night = await startAlignedServedNight()
    night.runtime.stores.serverSettings.getState().updateFields({ lx200Epoch: 'j2000' })
    await night.moveTo(M31_J2000)
    const getErrorArcmin = (name, expected) =>
      getSeparationArcmin(createTelescopeClient(night, name).readCoordinates(), expected)

    const j2000Coordinates = { raHours: M31_J2000.raDeg / 15, decDeg: M31_J2000.decDeg }
    expect(getErrorArcmin('lx200', j2000Coordinates)).toBeLessThan(POINTING_TOLERANCE_ARCMIN)
    expect(getErrorArcmin('alpaca', M31_OF_DATE)).toBeLessThan(POINTING_TOLERANCE_ARCMIN)
  })
})

describe.each(SERVER_NAMES)('a slew over %s', (name) => {
  async function startClient(options) {
    const night = await startServedNight(options)
    return { night, client: createTelescopeClient(night, name) }
  }

  test('names the catalog object at its position', async () => {
    const { night, client } = await startClient()
    expect(client.slewTo(M31_OF_DATE)).toBeNull()
    expect(night.getTargetName()).toBe('Andromeda Galaxy')
    expect(client.isSlewing()).toBe(true)
  })

  test('is refused below the horizon, and the target stays', async () => {
    const { night, client } = await startClient()
    client.slewTo(M31_OF_DATE)
    expect(client.slewTo(NEVER_RISING_COORDINATES)).toBe('The target is below the horizon')
    expect(night.getTargetName()).toBe('Andromeda Galaxy')
  })

  test('to Venus at noon on 2027-08-11 is refused for the Sun', async () => {
    const { night, client } = await startClient({ time: '2027-08-11T11:30:00Z' })
    const refusal = client.slewTo(getBodyCoordinates('Venus', night))
    expect(refusal).toBe('The target is too close to the Sun')
    expect(night.getTargetName()).toBeUndefined()
    expect(client.isSlewing()).toBe(false)
  })

  test('ends on an abort, and the target stays', async () => {
    const { night, client } = await startClient()
    client.slewTo(M31_OF_DATE)
    client.abortSlew()
    expect(client.isSlewing()).toBe(false)
    expect(night.getTargetName()).toBe('Andromeda Galaxy')
  })
})

describe('a slew', () => {
  test.each(['Moon', 'Jupiter', 'Uranus'])(
    'names %s at its apparent position',
    async (bodyName) => {
      const night = await startServedNight({ time: '2027-01-20T22:00:00Z' })
      createTelescopeClient(night, 'lx200').slewTo(getBodyCoordinates(bodyName, night))
      expect(night.getTargetName()).toBe(bodyName)
    }
  )

  test('to empty sky guides to the bare position', async () => {
    const night = await startServedNight()
    createTelescopeClient(night, 'alpaca').slewTo(offsetDeclination(M31_OF_DATE, 3))
    expect(night.runtime.guide.getReadout().target).toMatchObject({
      type: 'custom',
      raDeg: expect.closeTo(M31_J2000.raDeg, 1),
      decDeg: expect.closeTo(M31_J2000.decDeg + 3, 1),
    })
  })

  test('ends at Centered', async () => {
    const night = await startAlignedServedNight()
    const client = createTelescopeClient(night, 'lx200')
    client.slewTo(M31_OF_DATE)
    await night.moveTo(M31_J2000)
    await night.advanceUntil(() => night.getState() === 'centered')
    expect(client.isSlewing()).toBe(false)
  })

  test('ends when the user chooses another target', async () => {
    const night = await startServedNight()
    const client = createTelescopeClient(night, 'lx200')
    client.slewTo(M31_OF_DATE)
    night.runtime.guide.startGuiding('Jupiter')
    expect(client.isSlewing()).toBe(false)
    expect(night.getLastRequest()).toBeNull()
  })

  test("names the user's own target, and no reply carries text that the user typed", async () => {
    const name = '</a>#"&<b>Mine'
    const night = await startServedNight()
    const { userObjects } = night.runtime.stores
    userObjects.getState().addUserObject({ kind: 'custom', name, raDeg: 10.685, decDeg: 44.269 })
    const indiConnection = night.connect('indi')

    const replies = [
      indiConnection.send(GET_PROPERTIES),
      night.connect('lx200').send(':Sr00:44:15#:Sd+44*25:05#:MS#:CM#:GM#'),
      night.connect('alpaca').send(formatHttpRequest('GET', '/setup')),
      night.connect('alpaca').send(formatHttpRequest('GET', 'devicestate')),
      indiConnection.send(GET_PROPERTIES),
    ]

    expect(night.getTargetName()).toBe(name)
    expect(replies.join('')).not.toContain('Mine')
  })
})

describe('a sync', () => {
  test.each(SERVER_NAMES)('over %s corrects a knocked phone across the sky', async (name) => {
    const night = await startAlignedServedNight()
    night.simulator.knockPhone(1)
    await night.waitForSolve()
    expect(night.getPointingErrorArcmin()).toBeGreaterThan(50)

    createTelescopeClient(night, name).syncTo(night.getTrueCoordinates())
    await night.moveTo('Rigel')
    expect(night.getPointingErrorArcmin()).toBeLessThan(POINTING_TOLERANCE_ARCMIN)
  })

  test('can be undone', async () => {
    const night = await startAlignedServedNight()
    const alignment = night.getAlignment()
    createTelescopeClient(night, 'lx200').syncTo(offsetDeclination(night.getTrueCoordinates(), 9))
    expect(night.getPointingErrorArcmin()).toBeCloseTo(9 * 60, -1)

    night.runtime.aligner.undoAlignment()
    expect(night.getAlignment()).toEqual(alignment)
    expect(night.getLastRequest()).toBeNull()
  })

  test('more than 10° from the aligned pointing is refused', async () => {
    const night = await startAlignedServedNight()
    const alignment = night.getAlignment()
    const coordinates = offsetDeclination(night.getTrueCoordinates(), 11)
    expect(createTelescopeClient(night, 'alpaca').syncTo(coordinates)).toMatch(/too far/)
    expect(night.getAlignment()).toBe(alignment)
  })

  test.each([
    [
      '10 s after the last solve',
      ({ simulator }) => simulator.setConditions({ isLensCapped: true }),
      12_000,
    ],
    [
      'during a push',
      ({ simulator }) => simulator.tube.push({ rightDeg: 0, upDeg: -2, durationMs: 1000 }),
      500,
    ],
  ])('%s is refused', async (_description, changeConditions, delayMs) => {
    const night = await startAlignedServedNight()
    const alignment = night.getAlignment()
    changeConditions(night)
    await night.clock.advance(delayMs)

    const refusal = createTelescopeClient(night, 'indi').syncTo(night.getTrueCoordinates())
    expect(refusal).toMatch(/fresh solve/)
    expect(night.getAlignment()).toBe(alignment)
  })

  describe('with no alignment', () => {
    let night

    beforeEach(async () => {
      night = await startServedNight()
      await night.moveTo('Rigel', { durationMs: 0 })
    })

    test('makes the first one', () => {
      expect(createTelescopeClient(night, 'alpaca').syncTo(night.getTrueCoordinates())).toBeNull()
      expect(night.getPointingErrorArcmin()).toBeLessThan(POINTING_TOLERANCE_ARCMIN)
    })

    test('is refused outside the frame', () => {
      expect(createTelescopeClient(night, 'alpaca').syncTo(M31_OF_DATE)).toMatch(/too far/)
      expect(night.getAlignment()).toBeUndefined()
    })
  })
})
