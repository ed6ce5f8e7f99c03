import { findServerPorts } from '../../support/tcpClient'
import { openApp } from './openApp'
import { openSetupTab } from './openSetupTab'

/** Opens Connections as a subscriber, with the servers set to free ports. */
export async function openConnections({ serverPorts, ...options } = {}) {
  const ports = { ...(await findServerPorts()), ...serverPorts }
  const app = await openApp({
    setup: 'located',
    premium: true,
    settings: { serverPorts: ports },
    ...options,
  })
  const { page } = app
  const getSwitch = (name, checked) => page.getByRole('switch', { name, checked })

  async function enableServer(name) {
    await getSwitch(name).click()
    await getSwitch(name, true).waitFor()
  }

  await openSetupTab(page, 'Connections')
  return { app, page, ports, getSwitch, enableServer }
}
