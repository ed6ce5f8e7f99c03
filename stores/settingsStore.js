import { z } from 'zod'
import { loadRecordStore } from './recordStore'

const settingsSchema = z.object({
  latitude: z.number().min(-90).max(90).nullable().default(null),
  longitude: z.number().min(-180).max(180).nullable().default(null),
  elevationM: z.int().default(0),
  locationSource: z.enum(['gps', 'manual']).default('gps'),
  timeSource: z.enum(['device', 'gps']).default('device'),
  gpsClockOffsetMs: z.number().default(0),
  nightMode: z.enum(['off', 'on', 'auto']).default('auto'),
  angleUnit: z.enum(['decimal', 'sexagesimal']).default('decimal'),
  lengthUnit: z.enum(['meters', 'feet']).default('meters'),
  screenOrientation: z.enum(['auto', 'portrait', 'landscape']).default('auto'),
  magLimit: z.number().default(10),
  exposurePreset: z.enum(['darkSite', 'suburb', 'city', 'auto']).default('suburb'),
  diagnosticsOptIn: z.boolean().default(false),
  serverPorts: z
    .object({ lx200: z.int(), alpaca: z.int(), indi: z.int() })
    .default({ lx200: 10001, alpaca: 11111, indi: 7624 }),
  billingSource: z.string().nullable().default(null),
  hasCompletedFirstRun: z.boolean().default(false),
})

export function loadSettingsStore(repository) {
  return loadRecordStore(repository, 'settings', settingsSchema)
}

/** Returns `{ latitude, longitude, elevationM }`, or null when no location has been saved. */
export function selectSite({ latitude, longitude, elevationM }) {
  return latitude === null || longitude === null ? null : { latitude, longitude, elevationM }
}
