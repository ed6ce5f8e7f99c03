import { startBuildServer } from './buildServer'
import { startDevServer } from './devServer'

/** Serves the dev entry once for all tests, unless DEV_SERVER_URL names a running server. */
export default async function startSharedServer() {
  if (process.env.DEV_SERVER_URL) return
  const startServer = process.env.USE_DEV_SERVER ? startDevServer : startBuildServer
  globalThis.sharedServer = await startServer()
  process.env.DEV_SERVER_URL = globalThis.sharedServer.url
}
