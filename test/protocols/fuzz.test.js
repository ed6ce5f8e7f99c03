import { execFileSync } from 'node:child_process'
import { SERVER_NAMES } from '../../stores/connectionsStore'

const SEED = 20270107
const INPUT_COUNT_PER_SERVER = 34_000
const HANG_TIMEOUT_MS = 180_000

// The fuzzer has its own process, because Jest cannot interrupt a parser that loops forever.
test('102,000 bad inputs cause no crash, no hang and no change of target or alignment', () => {
  const output = execFileSync(
    process.execPath,
    [
      // Stack traces for the parsers' errors would take much of the run time.
      '--stack-trace-limit=1',
      '-r',
      'esbuild-register',
      require.resolve('./support/fuzzServers'),
      SEED,
      INPUT_COUNT_PER_SERVER,
    ],
    { timeout: HANG_TIMEOUT_MS }
  )
  expect(JSON.parse(output)).toEqual(SERVER_NAMES.map((name) => ({ name, acceptsValidSync: true })))
})
