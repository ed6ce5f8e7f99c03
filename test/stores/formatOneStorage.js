import { createMemoryStorage } from '../support/memoryStorage'
import records from './format1.json'

/** What release 1.0 stored during a simulated night. Users have such data, so never edit it. */
export const FORMAT_ONE_RECORDS = records

export function createFormatOneStorage() {
  const entries = Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)])
  return createMemoryStorage(new Map(entries))
}
