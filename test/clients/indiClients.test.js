import { M31_J2000, M31_OF_DATE, NEVER_RISING_COORDINATES } from '../support/servedNight'
import { startClientFixture } from './support/clientFixture'

let fixture
let client

async function connectBy(route) {
  fixture = await startClientFixture(route)
  client = fixture.client
  await fixture.connectClient()
  await fixture.waitForTruePosition()
}

async function startSlewToM31() {
  await client.writeCoordinates('TRACK', M31_OF_DATE)
  await fixture.waitForSlewState('Busy')
}

afterEach(() => fixture.stop())

describe.each(['indi_lx200basic', 'indi_lx200generic', 'direct', 'chained'])('%s', (route) => {
  beforeEach(() => connectBy(route))

  test('follows the telescope', async () => {
    await fixture.moveTo('Rigel')
    await fixture.waitForTruePosition()
    expect((await client.readCoordinates()).decDeg).toBeCloseTo(-8.17, 1)
  })

  test('a goto sets the guide target', async () => {
    await startSlewToM31()
    expect(fixture.getTargetName()).toBe('Andromeda Galaxy')
  })

  test('a goto ends when the telescope is pushed onto the target', async () => {
    await startSlewToM31()
    await fixture.moveTo(M31_J2000)
    await fixture.waitForSlewState('Ok')
    expect(fixture.getState()).toBe('centered')
  })

  test('an abort ends the goto and keeps the guide target', async () => {
    await startSlewToM31()
    await client.writeProperty('TELESCOPE_ABORT_MOTION.ABORT=On')
    await fixture.waitUntil(async () => (await client.readSlewState()) !== 'Busy')
    expect(await fixture.isAppSlewing()).toBe(false)
    expect(fixture.getTargetName()).toBe('Andromeda Galaxy')
  })

  test('a goto below the horizon is refused, and later positions stay right', async () => {
    await client.writeCoordinates('TRACK', NEVER_RISING_COORDINATES)
    await fixture.waitUntil(fixture.getLastRequest)
    await fixture.moveTo('Rigel')
    await fixture.waitForTruePosition()
    expect(fixture.getLastRequest().refusal).toBe('belowHorizon')
    expect(fixture.getTargetName()).toBeUndefined()
  })

  test('a sync corrects the alignment of a knocked phone', async () => {
    fixture.simulator.knockPhone(1)
    await fixture.moveTo('Rigel')
    expect(fixture.getPointingErrorArcmin()).toBeGreaterThan(50)

    await client.writeCoordinates('SYNC', fixture.getTrueCoordinates())
    await fixture.waitUntil(fixture.getLastRequest)
    expect(fixture.getPointingErrorArcmin()).toBeLessThan(2)
  })
})

describe.each(['indi_lx200basic', 'indi_lx200generic'])('%s', (route) => {
  // The driver stalls for 5 s on each query that gets no reply.
  test('gets a reply to every query while it connects', async () => {
    await connectBy(route)
    expect(fixture.exchanges).toContainEqual({ request: ':GD#', reply: expect.any(String) })
    expect(fixture.exchanges.filter(({ reply }) => reply === '')).toEqual([])
  })
})

test('indi_lx200generic may send its site and clock, and the app keeps its own', async () => {
  await connectBy('indi_lx200generic')
  await client.writeProperty('GEOGRAPHIC_COORD.LAT;LONG;ELEV=-33.85;151.2;40')
  await client.writeProperty('TIME_UTC.UTC;OFFSET=2020-06-01T02:30:00;10')
  await fixture.waitUntil(() => fixture.exchanges.some(({ request }) => request.startsWith(':SC')))
  await fixture.moveTo('Rigel')
  await fixture.waitForTruePosition()

  const { observer } = fixture.runtime
  expect(await client.readProperty('GEOGRAPHIC_COORD._STATE')).toBe('Ok')
  expect(await client.readProperty('TIME_UTC._STATE')).toBe('Ok')
  expect(observer.getSite()).toMatchObject({ latitude: 45, longitude: 7 })
  expect(observer.getTimeMs()).toBe(fixture.clock.getTimeMs())
})
