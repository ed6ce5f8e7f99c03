import * as fc from 'fast-check'
import {
  formatLx200Hours,
  formatLx200SignedDegrees,
  parseLx200Dec,
  parseLx200Ra,
} from '../../protocols/lx200/lx200Angles'
import { wrapDegrees180 } from '../../sky/angles'
import { expectCoordinates, startProtocol } from './support/startProtocol'

const SET_DATE_REPLY = '1Updating        planetary data. #                                #'

let clock, telescope, connect, client

beforeEach(async () => {
  ;({ clock, telescope, connect } = await startProtocol('lx200'))
  client = connect()
})

function sendOnNewConnection(command, address) {
  const connection = connect(address)
  const reply = connection.send(command)
  connection.close()
  return reply
}

describe('replies', () => {
  test.each([
    ['\x06', 'A'],
    [':GR#', '05:35:17#'],
    [':GD#', '-05*23:28#'],
    [':GA#', '+32*30:00#'],
    [':GZ#', '042*15:00#'],
    [':GS#', '04:30:00#'],
    [':U#:GR#:GD#:GA#:GZ#', '05:35.3#-05*23#+32*30#042*15#'],
    [':U#:U#:GR#', '05:35:17#'],
    [':D#', '#'],
    [':GW#', 'AT1'],
    [':Gt#', '-33*51#'],
    [':Gg#', '-151*12#'],
    [':GG#:GL#:GC#', '+00#21:00:00#01/07/27#'],
  ])('%j gives %j', (command, expectedReply) => {
    expect(client.send(command)).toBe(expectedReply)
  })

  test('motion, rate and unknown commands are ignored', () => {
    expect(client.send(':Ms#:Mn#:Qe#:RG#:RC#:RM#:RS#:gr#:XYZ#:#:constructor#')).toBe('')
    expect(telescope.slewTo).not.toHaveBeenCalled()
  })

  test('an equatorial mount reports polar alignment', () => {
    telescope.getProfile.mockReturnValue({ mount: 'eq' })
    expect(client.send('\x06:GW#')).toBe('PPT1')
  })

  test('replies stay well-formed with no telescope and no location', () => {
    telescope.getProfile.mockReturnValue(null)
    telescope.getSite.mockReturnValue(null)
    expect(client.send('\x06:Gt#:Gg#')).toBe('A+00*00#+000*00#')
  })

  test(':D# shows a bar while slewing', () => {
    telescope.isSlewing.mockReturnValue(true)
    expect(client.send(':D#')).toBe('\x7f#')
  })

  test('rounding carries instead of giving 60 or 24:00:00', () => {
    telescope.getPosition.mockReturnValue({ raDeg: 360 - 0.3 / 240, decDeg: 41 - 0.2 / 3600 })
    expect(client.send(':GR#:GD#')).toBe('00:00:00#+41*00:00#')
  })

  test('a solve between :GR# and :GD# does not split the pair', () => {
    sendOnNewConnection(':GR#')
    telescope.getPosition.mockReturnValue({ raDeg: 150, decDeg: 60 })
    expect(sendOnNewConnection(':GD#')).toBe('-05*23:28#')
    expect(client.send(':GR#:GD#')).toBe('10:00:00#+60*00:00#')
  })

  test(':GD# long after :GR# reads the current position', async () => {
    client.send(':GR#')
    telescope.getPosition.mockReturnValue({ raDeg: 150, decDeg: 60 })
    await clock.advance(2000)
    expect(client.send(':GD#')).toBe('+60*00:00#')
  })

  test('the chosen epoch applies to reads, slews and syncs', async () => {
    const j2000 = await startProtocol('lx200', { epoch: 'j2000' })
    j2000.connect().send(':GR#:Sr01:00:00#:Sd+10*00:00#:MS#:CM#')
    expect(j2000.telescope.getPosition).toHaveBeenCalledWith('j2000')
    expect(j2000.telescope.slewTo).toHaveBeenCalledWith(expectCoordinates(15, 10), 'j2000')
    expect(j2000.telescope.syncTo).toHaveBeenCalledWith(expectCoordinates(15, 10), 'j2000')
  })
})

describe('targets', () => {
  test.each([
    [':Sr12:30:00#:Sd+20*15:00#', 187.5, 20.25],
    [':Sr 12:30:00#:Sd +20\xdf15:00#', 187.5, 20.25],
    [':Sr12:30:00.6#:Sd+20:15:01.8#', 187.5025, 20.2505],
    [':Sr12:30.5#:Sd-20*15#', 187.625, -20.25],
    [':Sr24:00:00#:Sd-00*30:00#', 0, -0.5],
  ])('%j is accepted', (commands, raDeg, decDeg) => {
    expect(client.send(`${commands}:MS#`)).toBe('110')
    expect(telescope.slewTo).toHaveBeenCalledWith(expectCoordinates(raDeg, decDeg), 'jnow')
  })

  test.each([
    ':Sr24:00:01#',
    ':Sr12:60:00#',
    ':Sr-1:00:00#',
    ':Sr#',
    ':Sd+90*00:01#',
    ':Sd+1e1*00#',
  ])('%s is refused and clears the pending target', (command) => {
    client.send(':Sr12:30:00#:Sd+20*15:00#')
    expect(client.send(command)).toBe('0')
    expect(client.send(':MS#')).toMatch(/^1.+#$/)
    expect(client.send(':CM#')).toBe('0#')
    expect(telescope.slewTo).not.toHaveBeenCalled()
    expect(telescope.syncTo).not.toHaveBeenCalled()
  })

  test('a refused slew gives its reason on a fresh connection', () => {
    telescope.slewTo.mockReturnValue('belowHorizon')
    client.send(':Sr12:30:00#:Sd+20*15:00#')
    expect(client.send(':MS#')).toBe('1The target is below the horizon#')
  })

  test('a refused slew gives a bare digit on a connection that polls', () => {
    telescope.slewTo.mockReturnValue('nearSun')
    client.send(':GR#:Sr12:30:00#:Sd+20*15:00#')
    expect(client.send(':MS#')).toBe('1')
  })

  test('each address has its own pending target and precision', () => {
    client.send(':Sr01:00:00#:Sd+10*00:00#')
    sendOnNewConnection(':U#:Sr02:00:00#:Sd+20*00:00#', '127.0.0.2')
    expect(client.send(':MS#:GR#')).toBe('005:35:17#')
    expect(telescope.slewTo).toHaveBeenCalledWith(expectCoordinates(15, 10), 'jnow')
  })

  test('a pending target is forgotten 10 minutes after its client left', async () => {
    const { clock, connect, telescope } = await startProtocol('lx200')
    const firstClient = connect()
    firstClient.send(':Sr01:00:00#:Sd+10*00:00#')
    firstClient.close()
    await clock.advance(600_000)
    connect().send(':MS#')
    expect(telescope.slewTo).not.toHaveBeenCalled()
  })

  test('every formatted position parses back to within half its last digit', () => {
    const raArbitrary = fc.double({ min: 0, max: 360, noNaN: true })
    const decArbitrary = fc.double({ min: -90, max: 90, noNaN: true })
    fc.assert(
      fc.property(raArbitrary, decArbitrary, (raDeg, decDeg) => {
        const raErrorDeg = wrapDegrees180(parseLx200Ra(formatLx200Hours(raDeg, true)) - raDeg)
        const decErrorDeg = parseLx200Dec(formatLx200SignedDegrees(decDeg, true)) - decDeg
        expect(Math.abs(raErrorDeg) * 240).toBeLessThan(0.5001)
        expect(Math.abs(decErrorDeg) * 3600).toBeLessThan(0.5001)
      })
    )
  })
})

describe('client sequences', () => {
  test('SkySafari sets its site and slews with one connection per command', () => {
    const setUp = [':St+37*17#', ':Sg122*02#', ':SG+08.0#', ':SL21:00:00#', ':SC01/07/27#', ':RS#']
    const slew = [':Sr12:30:00#', ':Sd+20*15:00#', ':MS#', ':D#']
    const replies = [...setUp, ...slew].map((command) => sendOnNewConnection(command))
    expect(replies).toEqual(['1', '1', '1', '1', SET_DATE_REPLY, '', '1', '1', '0', '#'])
    expect(telescope.slewTo).toHaveBeenCalledWith(expectCoordinates(187.5, 20.25), 'jnow')
  })

  test('indi_lx200basic connects, aborts and syncs', () => {
    const reply = client.send(':GR#:GR#:Q#:Sr12:30:00#:Sd+20*15:00#:CM#')
    expect(reply).toBe('05:35:17#05:35:17#110#')
    expect(telescope.abortSlew).toHaveBeenCalledTimes(1)
    expect(telescope.syncTo).toHaveBeenCalledWith(expectCoordinates(187.5, 20.25), 'jnow')
  })

  test('indi_lx200generic gets a reply to each probe', () => {
    expect(client.send('\x06:GR#\x06:Gc#:GM#:GT#')).toBe('A05:35:17#A24#Skytiller#60.1#')
  })

  test('the site and clock that indi_lx200generic sends are not adopted', () => {
    client.send(':Sg000*00#:St+51*28#:SG-5.5#:SL02:29:59#:SC03/08/31#:Sw4#')
    expect(client.send(':Gt#:Gg#:GG#:GL#:GC#')).toBe('-33*51#-151*12#+00#21:00:00#01/07/27#')
  })

  test('indi_lx200gps reads the firmware', () => {
    expect(client.send(':GVD#:GVT#:GVN#:GVF#:GVP#')).toBe(
      'Jan 07 2027#00:00:00#01.0#Skytiller 1.2.3#Skytiller#'
    )
  })

  test('Stellarium desktop polls and slews', () => {
    const reply = client.send('#:GR##:GD##:Q#:Sr18:37:48#:Sd+38\xdf48:00#:MS#')
    expect(reply).toBe('05:35:17#-05*23:28#110')
    expect(telescope.slewTo).toHaveBeenCalledWith(expectCoordinates(279.45, 38.8), 'jnow')
  })

  test('Stellarium Mobile gets silence for its NexStar probe, then an LX200 reply', () => {
    expect(['Ka', '##', '#\x06'].map(client.send)).toEqual(['', '', 'A'])
  })

  test('Cartes du Ciel batches its commands', () => {
    const writes = ['#:GR#:GD#', '#:Sr12:30:00#:Sd+20*15:00#', '#:MS#', '#:Q#:Qn#:Qs#:Qe#:Qw#']
    expect(writes.map(client.send)).toEqual(['05:35:17#-05*23:28#', '11', '0', ''])
    expect(telescope.abortSlew).toHaveBeenCalledTimes(1)
  })
})

test('a command over 64 bytes closes the connection', () => {
  expect(client.send(`:${'x'.repeat(65)}#:GR#`)).toBe('')
  expect(client.isClosed()).toBe(true)
})
