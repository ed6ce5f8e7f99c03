import getPort from 'get-port'
import { openConnections } from '../browser/support/openConnections'
import { M31_J2000 } from '../support/servedNight'
import { exchangeMessage, LOOPBACK_ADDRESS } from '../support/tcpClient'

// On 2027-01-07, M31 is at 00:44:14, +41°25′05″ of date.
test('check 9: an LX200 client reads the current RA and sets the guide target', async () => {
  // Another port is used only if this machine already has a server on 10001.
  const port = await getPort({ host: LOOPBACK_ADDRESS, port: 10001 })
  const { app, page, enableServer } = await openConnections({
    setup: 'aligned',
    time: '2027-01-07T20:00:00Z',
    serverPorts: { lx200: port },
  })
  await enableServer('LX200 server')
  await app.pauseClock()
  await app.pointAt(M31_J2000)
  await app.advanceClock(4000)

  // The tube does not track, so in 4 s its RA has grown by 4 s.
  expect(await exchangeMessage(port, ':GR#')).toMatch(/^00:44:(1[3-9]|2[0-3])#$/)
  expect(await exchangeMessage(port, ':Sr00:44:14#')).toBe('1')
  expect(await exchangeMessage(port, ':Sd+41*25:05#')).toBe('1')
  expect(await exchangeMessage(port, ':MS#')).toBe('0')

  await page.getByRole('tab', { name: 'Guide' }).click()
  await page.getByText('Andromeda Galaxy', { exact: true }).first().waitFor()
})
