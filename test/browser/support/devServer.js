import { fork } from 'node:child_process'
import { once } from 'node:events'
import { ROOT_DIRECTORY } from '../../support/rootDirectory'

/** Runs `npm run dev` on a free port. Resolves to `{ url, stop }` once the bundle is built. */
export function startDevServer() {
  const server = fork('dev/serve.js', ['--port', '0'], {
    cwd: ROOT_DIRECTORY,
    execArgv: ['-r', 'esbuild-register'],
    // CI turns off file watching, so that an edit cannot reload a page under test.
    env: { ...process.env, CI: '1', NODE_ENV: 'development' },
    silent: true,
  })
  const outputChunks = []
  server.stdout.on('data', (chunk) => outputChunks.push(chunk))
  server.stderr.on('data', (chunk) => outputChunks.push(chunk))
  const exited = once(server, 'exit')

  async function stop() {
    server.kill()
    await exited
  }

  return new Promise((resolve, reject) => {
    server.once('message', ({ url }) => resolve({ url, stop }))
    exited.then(() => reject(new Error(`dev/serve.js exited:\n${Buffer.concat(outputChunks)}`)))
  })
}
