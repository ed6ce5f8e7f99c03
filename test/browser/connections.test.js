import { M31_J2000 } from '../support/servedNight'
import { exchangeMessage, findServerPorts, occupyPort } from '../support/tcpClient'
import { expectNightColors } from './support/nightScan'
import { openConnections } from './support/openConnections'

const M31_TARGET_COMMANDS = ':Sr00:44:14#:Sd+41*25:05#'

/** Opens Connections at night, with the LX200 server on and the tube solved on M31. */
async function serveM31() {
  const connections = await openConnections({ setup: 'aligned', nightMode: 'on' })
  const { app, enableServer } = connections
  await enableServer('LX200 server')
  await app.pauseClock()
  await app.pointAt(M31_J2000)
  await app.advanceClock(3000)
  return connections
}

test('a free user sees the Premium offer instead of the servers', async () => {
  const { app, page } = await openConnections({ premium: false, nightMode: 'on' })
  await page.getByRole('button', { name: 'See Premium' }).waitFor()
  expect(await page.getByRole('switch').count()).toBe(0)
  await expectNightColors(app, 'connections-locked')
})

test('a busy or invalid port leaves the switch off until a usable one is typed', async () => {
  const { page, ports, getSwitch, enableServer } = await openConnections({ nightMode: 'off' })
  const releasePort = await occupyPort(ports.lx200)

  await getSwitch('LX200 server').click()
  await page.getByText('Port in use').waitFor()
  expect(await getSwitch('LX200 server').isChecked()).toBe(false)

  await page.getByLabel('LX200 port').fill('80')
  await getSwitch('LX200 server').click()
  await page.getByText('Enter a value from 1024 to 65535.').waitFor()
  expect(await getSwitch('LX200 server').isChecked()).toBe(false)

  const { lx200: usablePort } = await findServerPorts()
  await page.getByLabel('LX200 port').fill(` ${usablePort} `)
  await enableServer('LX200 server')
  expect(await exchangeMessage(usablePort, ':GVP#')).toBe('Skytiller#')
  await releasePort()
})

test("a client's address, command, refusal and sync are shown, all in red at night", async () => {
  const { app, page, ports } = await serveM31()

  await exchangeMessage(ports.lx200, ':Sr00:00:00#:Sd-80*00:00#:MS#')
  await page.getByText('It is below the horizon.').waitFor()
  await exchangeMessage(ports.lx200, `${M31_TARGET_COMMANDS}:CM#`)
  await page.getByText('Synced on Andromeda Galaxy').waitFor()
  await app.advanceUntilVisible(page.getByText(':CM#'))
  await page.getByText('127.0.0.1 · LX200').waitFor()
  await expectNightColors(app, 'connections')

  await page.getByRole('button', { name: 'Undo sync' }).click()
  await page.getByText('Synced on Andromeda Galaxy').waitFor({ state: 'detached' })
})

test("Guide shows a client's sync and can undo it", async () => {
  const { app, page, ports } = await serveM31()
  await exchangeMessage(ports.lx200, `${M31_TARGET_COMMANDS}:MS#`)
  await page.getByRole('button', { name: 'Open Guide' }).click()

  await exchangeMessage(ports.lx200, ':CM#')
  const notice = page.getByRole('alert').filter({ hasText: 'Synced on Andromeda Galaxy' })
  const undoButton = notice.getByRole('button', { name: 'Undo', exact: true })
  await app.advanceUntilVisible(undoButton)
  await undoButton.click()
  await undoButton.waitFor({ state: 'detached' })
})

test("a planetarium's set-up steps prepare the server and epoch that it needs", async () => {
  const { app, page, ports, getSwitch } = await openConnections({ nightMode: 'on' })
  await page.getByRole('button', { name: 'Stellarium Mobile' }).click()
  await page.getByText(`Enter 127.0.0.1, port ${ports.lx200}.`).waitFor()
  await expectNightColors(app, 'connections-steps')

  await page.getByRole('button', { name: 'Turn on LX200' }).click()
  await page.getByRole('button', { name: 'Close' }).click()
  await getSwitch('LX200 server', true).waitFor()
  expect(await page.getByRole('radio', { name: 'J2000' }).isChecked()).toBe(true)
})

test('background solving asks for notifications, and their Stop action ends it', async () => {
  const { app, page, getSwitch } = await openConnections({ nightMode: 'off' })
  await app.callDev('background.stateStore.setState', { hasPermission: false })

  await getSwitch('Keep solving in background').click()
  await page.getByRole('button', { name: 'Allow notifications' }).click()
  await getSwitch('Keep solving in background', true).waitFor()

  await app.callDev('background.pressStop')
  await getSwitch('Keep solving in background', false).waitFor()
})
