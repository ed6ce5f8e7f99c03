import { readFileSync } from 'node:fs'
import path from 'node:path'
import { wrapDegrees360 } from '../../sky/angles'

const { parse } = require('csv-parse/sync')

/** Reads one of the CSV tables in this directory as objects keyed by column name. */
export function readTable(fileName) {
  return parse(readFileSync(path.join(__dirname, fileName)), { columns: true, comment: '#' })
}

/** Reads one of d3-celestial's data files. */
export function readCelestialData(fileName) {
  return require(`d3-celestial/data/${fileName}`)
}

export function roundToDecimals(value, decimals) {
  return value === null ? null : Number(value.toFixed(decimals))
}

/** Returns `{ raDeg, decDeg }` to 0.4″, with RA from 0 to 360 (d3-celestial's is ±180). */
export function createPosition([raDeg, decDeg]) {
  return { raDeg: roundToDecimals(wrapDegrees360(raDeg), 4), decDeg: roundToDecimals(decDeg, 4) }
}
