import { startAlpacaClient } from './support/alpacaClient'
import { expectCoordinates } from './support/startProtocol'

const COORDINATES = 'RightAscension=12.5&Declination=20.25'
const FALSE_MEMBERS = `connecting athome atpark doesrefraction slewing canfindhome canpark canunpark
  canpulseguide cansetdeclinationrate cansetguiderates cansetpark cansetpierside
  cansetrightascensionrate cansettracking canslewaltaz canslewaltazasync cansyncaltaz
  canmoveaxis?Axis=0`.split(/\s+/)
const TRUE_MEMBERS = ['canslew', 'canslewasync', 'cansync', 'tracking']

let telescope, sendGet, sendPut

beforeEach(async () => {
  ;({ telescope, sendGet, sendPut } = await startAlpacaClient())
})

describe('GET', () => {
  test.each([
    ...FALSE_MEMBERS.map((member) => [member, false]),
    ...TRUE_MEMBERS.map((member) => [member, true]),
    ['name', 'Skytiller'],
    ['description', expect.stringMatching(/^.{1,64}$/)],
    ['driverinfo', expect.any(String)],
    ['driverversion', '1.2'],
    ['interfaceversion', 4],
    ['supportedactions', []],
    ['rightascension', expect.closeTo(5.588, 9)],
    ['declination', -5.391],
    ['altitude', 32.5],
    ['azimuth', 42.25],
    ['siderealtime', 4.5],
    ['equatorialsystem', 1],
    ['alignmentmode', 0],
    ['focallength', 1.2],
    ['trackingrate', 0],
    ['trackingrates', [0]],
    ['rightascensionrate', 0],
    ['declinationrate', 0],
    ['axisrates?Axis=2', []],
    ['sitelatitude', -33.85],
    ['sitelongitude', 151.2],
    ['siteelevation', 40],
    ['utcdate', '2027-01-07T21:00:00.000Z'],
  ])('%s is %j', (member, Value) => {
    expect(sendGet(member).json).toMatchObject({ Value, ErrorNumber: 0 })
  })

  test.each([
    ['aperturearea', 1024, 0],
    ['aperturediameter', 1024, 0],
    ['guideratedeclination', 1024, 0],
    ['guideraterightascension', 1024, 0],
    ['ispulseguiding', 1024, false],
    ['sideofpier', 1024, 0],
    [`destinationsideofpier?${COORDINATES}`, 1024, 0],
    ['slewsettletime', 1024, 0],
    ['axisrates?Axis=3', 1025, []],
    ['targetrightascension', 1026, 0],
    ['targetdeclination', 1026, 0],
  ])('%s gives error %i and still has a value', (member, ErrorNumber, Value) => {
    const ErrorMessage = expect.stringMatching(/\w/)
    expect(sendGet(member).json).toMatchObject({ Value, ErrorNumber, ErrorMessage })
  })

  test('devicestate agrees with the single members', () => {
    const names = `Altitude AtHome AtPark Azimuth Declination RightAscension SiderealTime Slewing
      Tracking UTCDate`.split(/\s+/)
    expect(sendGet('devicestate').json.Value).toEqual([
      ...names.map((Name) => ({ Name, Value: sendGet(Name).json.Value })),
      { Name: 'TimeStamp', Value: '2027-01-07T21:00:00.000Z' },
    ])
  })

  test('an equatorial mount reports polar alignment', () => {
    telescope.getProfile.mockReturnValue({ mount: 'eq' })
    expect(sendGet('alignmentmode').json.Value).toBe(1)
  })

  test.each(['sitelatitude', 'focallength'])('%s is not made up when it is unknown', (member) => {
    telescope.getSite.mockReturnValue(null)
    telescope.getProfile.mockReturnValue(null)
    expect(sendGet(member).json.ErrorNumber).toBe(1026)
  })

  test('a solve between the two coordinate reads does not split the pair', () => {
    sendGet('rightascension')
    telescope.getPosition.mockReturnValue({ raDeg: 150, decDeg: 60 })
    expect(sendGet('declination').json.Value).toBe(-5.391)
  })
})

describe('PUT', () => {
  test.each([
    ['action', 'Action=x&Parameters=', 1036],
    ['commandblind', 'Command=x&Raw=True', 1024],
    ['commandbool', 'Command=x&Raw=True', 1024],
    ['commandstring', 'Command=x&Raw=True', 1024],
    ['declinationrate', 'DeclinationRate=-1e-07', 1024],
    ['rightascensionrate', 'RightAscensionRate=0', 1024],
    ['doesrefraction', 'DoesRefraction=False', 1024],
    ['tracking', 'Tracking=True', 1024],
    ['trackingrate', 'TrackingRate=0', 1024],
    ['guideratedeclination', 'GuideRateDeclination=0.1', 1024],
    ['guideraterightascension', 'GuideRateRightAscension=0.1', 1024],
    ['moveaxis', 'Axis=0&Rate=1.5', 1024],
    ['pulseguide', 'Direction=0&Duration=100', 1024],
    ['sideofpier', 'SideOfPier=0', 1024],
    ['slewsettletime', 'SlewSettleTime=1', 1024],
    ['findhome', '', 1024],
    ['park', '', 1024],
    ['unpark', '', 1024],
    ['setpark', '', 1024],
    ['slewtoaltaz', 'Azimuth=10&Altitude=20', 1024],
    ['slewtoaltazasync', 'Azimuth=10&Altitude=20', 1024],
    ['synctoaltaz', 'Azimuth=10&Altitude=20', 1024],
    ['sitelatitude', 'SiteLatitude=91', 1025],
    ['sitelongitude', 'SiteLongitude=-181', 1025],
    ['siteelevation', 'SiteElevation=10001', 1025],
    ['targetrightascension', 'TargetRightAscension=25', 1025],
    ['targetdeclination', 'TargetDeclination=-91', 1025],
    ['slewtocoordinatesasync', 'RightAscension=-1&Declination=20', 1025],
    ['synctocoordinates', 'RightAscension=1&Declination=1e999', 1025],
    ['slewtotargetasync', '', 1026],
    ['synctotarget', '', 1026],
  ])('%s with "%s" gives error %i', (member, body, ErrorNumber) => {
    expect(sendPut(member, body)).toMatchObject({ status: 200, json: { ErrorNumber } })
    expect(telescope.slewTo).not.toHaveBeenCalled()
    expect(telescope.syncTo).not.toHaveBeenCalled()
  })

  test.each([
    ['sitelatitude', 'SiteLatitude=51.48'],
    ['sitelongitude', 'SiteLongitude=0'],
    ['siteelevation', 'SiteElevation=5'],
    ['utcdate', 'UTCDate=2031-03-08T02%3A29%3A59.123456'],
  ])('%s succeeds but is not adopted', (member, body) => {
    const expectedValue = sendGet(member).json.Value
    expect(sendPut(member, body).json.ErrorNumber).toBe(0)
    expect(sendGet(member).json.Value).toBe(expectedValue)
  })

  test.each([
    ['slewtocoordinates', 'slewTo'],
    ['slewtocoordinatesasync', 'slewTo'],
    ['synctocoordinates', 'syncTo'],
  ])('%s calls %s and stores the target', (member, methodName) => {
    expect(sendPut(member, COORDINATES).json.ErrorNumber).toBe(0)
    expect(telescope[methodName]).toHaveBeenCalledWith(expectCoordinates(187.5, 20.25))
    expect(sendGet('targetrightascension').json.Value).toBe(12.5)
    expect(sendGet('targetdeclination').json.Value).toBe(20.25)
  })

  test.each([
    ['slewtotarget', 'slewTo'],
    ['slewtotargetasync', 'slewTo'],
    ['synctotarget', 'syncTo'],
  ])('%s calls %s with the stored target', (member, methodName) => {
    sendPut('targetrightascension', 'TargetRightAscension=0')
    sendPut('targetdeclination', 'TargetDeclination=-0.5')
    expect(sendPut(member).json.ErrorNumber).toBe(0)
    expect(telescope[methodName]).toHaveBeenCalledWith(expectCoordinates(0, -0.5))
  })

  test('an out-of-range declination does not store its right ascension', () => {
    sendPut('slewtocoordinatesasync', 'RightAscension=3&Declination=100')
    expect(sendGet('targetrightascension').json.ErrorNumber).toBe(1026)
  })

  test.each([
    ['slewtocoordinatesasync', 'slewTo', 'belowHorizon', /horizon/],
    ['synctocoordinates', 'syncTo', 'noFreshSolve', /fresh solve/],
  ])('a refused %s gives 1035 and the reason', (member, methodName, refusal, messagePattern) => {
    telescope[methodName].mockReturnValue(refusal)
    expect(sendPut(member, COORDINATES).json).toMatchObject({
      ErrorNumber: 1035,
      ErrorMessage: expect.stringMatching(messagePattern),
    })
  })

  test('abortslew aborts', () => {
    sendPut('abortslew')
    expect(telescope.abortSlew).toHaveBeenCalledTimes(1)
  })

  test.each([
    [
      ['connected', 'Connected=False&'],
      ['connected', 'Connected=true&'],
    ],
    [
      ['disconnect', ''],
      ['connect', ''],
    ],
  ])('%j and %j change only that client', (disconnection, connection) => {
    const readStates = () => [1, 2].map((id) => sendGet(`connected?ClientID=${id}`).json.Value)
    sendPut(disconnection[0], `${disconnection[1]}ClientID=1`)
    expect(readStates()).toEqual([false, true])
    sendPut(connection[0], `${connection[1]}ClientID=1`)
    expect(readStates()).toEqual([true, true])
  })
})
