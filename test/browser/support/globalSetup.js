import { once } from 'node:events'
import { createServer } from 'node:http'
import { fetchBundle } from '../../../dev/fetchBundle'
import { startDevServer } from './devServer'

/** Metro serializes and compresses the bundle for each page, which a stored copy avoids. */
async function serveBundleCopy(bundle) {
  const server = createServer((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'text/javascript; charset=utf-8' }).end(bundle)
  })
  await once(server.listen(0, '127.0.0.1').unref(), 'listening')
  return `http://127.0.0.1:${server.address().port}`
}

/** Builds and serves the dev entry once for all tests. DEV_SERVER_URL may name a running server. */
export default async function startSharedServer() {
  if (!process.env.DEV_SERVER_URL) {
    globalThis.devServer = await startDevServer()
    process.env.DEV_SERVER_URL = globalThis.devServer.url
  }
  process.env.BUNDLE_COPY_URL = await serveBundleCopy(await fetchBundle(process.env.DEV_SERVER_URL))
}
