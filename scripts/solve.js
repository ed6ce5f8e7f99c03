import { formatRecord } from './solve/formatRecord'
import { parseSolveArguments, USAGE } from './solve/parseSolveArguments'
import { solveFile } from './solve/solveFile'
import { readStarIndex } from './starIndex/starIndexFile'

function parseArgumentsOrExit() {
  try {
    return parseSolveArguments(process.argv.slice(2))
  } catch (error) {
    console.error(`${error.message}\n\n${USAGE}`)
    process.exit(2)
  }
}

async function solveFiles(options) {
  const starIndex = readStarIndex()
  for (const file of options.files) {
    const { record, warnings } = await solveFile(starIndex, file, options)
    for (const warning of warnings) console.error(`${file}: ${warning}`)
    if (record.error) {
      console.error(`${file}: cannot be read. ${record.error}`)
      process.exitCode = 1
    }
    if (options.isJson) console.log(JSON.stringify(record))
    else if (!record.error) console.log(formatRecord(record, options.points))
  }
}

const options = parseArgumentsOrExit()
if (options.isHelp) console.log(USAGE)
else solveFiles(options)
