import { spawn } from 'node:child_process'
import { setTimeout as sleep } from 'node:timers/promises'
import { parseArgs } from 'node:util'
import getPort from 'get-port'
import { startRelayServer } from './relay/relayServer'

const DEFAULT_PORT = 8081
const POLL_INTERVAL_MS = 200
// Without these, Expo contacts its servers and announces itself on the local network.
const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
}

async function choosePort(portText) {
  if (portText === undefined) return getPort({ host: '127.0.0.1', port: DEFAULT_PORT })
  const port = Number(portText)
  if (!Number.isInteger(port) || port < 0 || port > 65535) {
    throw new Error(`--port must be an integer from 0 to 65535, but is "${portText}"`)
  }
  const freePort = await getPort({ host: '127.0.0.1', port })
  if (port !== 0 && freePort !== port) throw new Error(`Port ${port} is in use`)
  return freePort
}

/** Starts Expo on dev/ as its project root. This process ends when Expo does, and the reverse. */
function startExpo(expoArguments) {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, ...expoArguments],
    { env: { ...process.env, ...OFFLINE_ENVIRONMENT }, stdio: ['ignore', 'inherit', 'inherit'] }
  )
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0))
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect', 'exit']) {
    process.on(event, () => expo.kill())
  }
}

/** Requests the page's script once, so that the printed address opens without a wait. */
async function buildBundle(url) {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(POLL_INTERVAL_MS)
  const html = await (await fetch(url)).text()
  const [, scriptPath] = html.match(/<script src="([^"]+)"/)
  // Compressing the bundle takes far longer than sending it over loopback.
  const response = await fetch(new URL(scriptPath, url), {
    headers: { 'Accept-Encoding': 'identity' },
  })
  const body = await response.text()
  if (!response.ok) throw new Error(`Bundling failed: ${body}`)
}

async function serveApp() {
  const { values: options } = parseArgs({
    options: { port: { type: 'string' } },
  })
  const port = await choosePort(options.port)
  process.env.RELAY_PORT = (await startRelayServer(port)).port
  startExpo(['--localhost', '--port', String(port)])
  await buildBundle(`http://127.0.0.1:${port}`)

  const url = `http://localhost:${port}`
  console.log(`\nSkytiller is ready at ${url}\nPress Ctrl+C to stop.\n`)
  // Tests and benchmarks fork this script and wait for the message.
  process.send?.({ url })
}

serveApp().catch((error) => {
  console.error(error.message)
  process.exit(1)
})
