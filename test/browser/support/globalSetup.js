import { startDevServer } from './devServer'

/** Builds and serves the dev entry once for all tests, unless DEV_SERVER_URL names a server. */
export default async function startSharedServer() {
  if (process.env.DEV_SERVER_URL) return
  globalThis.devServer = await startDevServer()
  process.env.DEV_SERVER_URL = globalThis.devServer.url
}
