import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { ROOT_DIRECTORY } from '../support/rootDirectory'

const TOOL_ENVIRONMENT = {
  CI: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // With Jest's values of these, Babel and Metro would build for tests.
  JEST_WORKER_ID: undefined,
  NODE_ENV: undefined,
}

/** Runs a tool from node_modules/.bin with no network, and returns its standard output. */
export function runTool(toolName, toolArguments, workingDirectory = ROOT_DIRECTORY) {
  return execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', toolName), toolArguments, {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, ...TOOL_ENVIRONMENT },
  })
}

/** Creates a directory that is removed after the test file. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'skytiller-'))
  afterAll(() => fs.rmSync(directory, { recursive: true }))
  return directory
}

/** Returns the absolute path of every file below `directory` whose name ends with `suffix`. */
export function findFiles(directory, suffix) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join(directory, relativePath))
}
