import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { networkInterfaces, tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import getPort from 'get-port'
import { LOOPBACK_ADDRESS } from '../../support/tcpClient'

const TOOL_TIMEOUT_SECONDS = 20

/** Starts `indiserver` with one `driver`: a program, or `device@host:port` to chain a server. */
export async function startIndiServer(driver) {
  if (
    Object.values(networkInterfaces())
      .flat()
      .some(({ internal }) => !internal)
  ) {
    throw new Error('indiserver would listen beyond loopback. Use `npm run test:clients`.')
  }
  const port = await getPort({ host: LOOPBACK_ADDRESS })
  // The drivers save their settings under HOME.
  const homeDirectory = await mkdtemp(path.join(tmpdir(), 'skytiller-indi-'))
  const server = spawn(
    'indiserver',
    ['-p', port, '-u', path.join(homeDirectory, 'socket'), driver],
    {
      env: { ...process.env, HOME: homeDirectory },
      stdio: 'ignore',
    }
  )
  const serverExit = once(server, 'exit')

  return {
    port,
    async stop() {
      server.kill()
      await serverExit
      await rm(homeDirectory, { recursive: true })
    },
  }
}

/** Reads and writes the properties of `deviceName` with INDI's command-line clients. */
export function createIndiClient(port, deviceName) {
  async function runTool(toolName, ...toolArguments) {
    const serverArguments = ['-h', LOOPBACK_ADDRESS, '-p', port, '-t', TOOL_TIMEOUT_SECONDS]
    const { stdout } = await promisify(execFile)(toolName, [...serverArguments, ...toolArguments])
    return stdout.trim()
  }

  const readProperty = (name) => runTool('indi_getprop', '-1', `${deviceName}.${name}`)
  const writeProperty = (assignment) => runTool('indi_setprop', `${deviceName}.${assignment}`)

  return {
    readProperty,
    writeProperty,
    isReachable: () => readProperty('CONNECTION.CONNECT').then(Boolean, () => false),
    readSlewState: () => readProperty('EQUATORIAL_EOD_COORD._STATE'),
    readCoordinates: async () => ({
      raHours: Number(await readProperty('EQUATORIAL_EOD_COORD.RA')),
      decDeg: Number(await readProperty('EQUATORIAL_EOD_COORD.DEC')),
    }),

    /** `mode` is `TRACK` for a goto, or `SYNC`. */
    async writeCoordinates(mode, { raHours, decDeg }) {
      await writeProperty(`ON_COORD_SET.${mode}=On`)
      await writeProperty(`EQUATORIAL_EOD_COORD.RA;DEC=${raHours};${decDeg}`)
    },
  }
}
