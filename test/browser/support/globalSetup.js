import getPort from 'get-port'
import { startBuildServer } from './buildServer'
import { startDevServer } from './devServer'
import { launchChromium } from './launchChromium'

/** Serves the dev entry, unless DEV_SERVER_URL names a running server. */
async function startSharedServer() {
  if (process.env.DEV_SERVER_URL) return null
  const server = await (process.env.USE_DEV_SERVER ? startDevServer() : startBuildServer())
  process.env.DEV_SERVER_URL = server.url
  return server
}

/** Each Jest worker gets one Chromium, which outlives its test files. */
async function launchWorkerBrowsers(workerCount) {
  const browsers = []
  const ports = []
  while (browsers.length < workerCount) {
    ports.push(await getPort({ host: '127.0.0.1' }))
    browsers.push(await launchChromium([`--remote-debugging-port=${ports.at(-1)}`]))
  }
  process.env.CHROMIUM_PORTS = ports.join()
  return browsers
}

export default async function startSharedProcesses({ maxWorkers }) {
  globalThis.sharedServer = await startSharedServer()
  globalThis.workerBrowsers = await launchWorkerBrowsers(maxWorkers)
}
