import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import path from 'node:path'
import serveStatic from 'serve-static'
import { startRelayServer } from '../../../dev/relay/relayServer'
import { runTool } from '../../build/expoTools'

/**
 * Builds the dev entry without React's development checks, which would double the cost of each
 * page, and serves it on a free port. Resolves to `{ url, stop }`.
 */
export async function startBuildServer() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'skytiller-'))
  runTool('expo', [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    outputDirectory,
    'dev',
  ])

  const serveFile = serveStatic(outputDirectory)
  const server = createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end())
  )
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const { port } = server.address()
  const relay = await startRelayServer(port)
  writeFileSync(path.join(outputDirectory, 'relay-port'), String(relay.port))

  function stop() {
    relay.close()
    server.close()
    rmSync(outputDirectory, { recursive: true })
  }

  return { url: `http://localhost:${port}`, stop }
}
