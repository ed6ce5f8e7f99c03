import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { loadRecordStore } from './recordStore'

export const SERVER_NAMES = ['lx200', 'alpaca', 'indi']

const serverSettingsSchema = z.object({
  lx200Epoch: z.enum(['jnow', 'j2000']).default('jnow'),
  // Alpaca clients recognize the phone by this id when its address changes.
  uniqueId: z.string().nullable().default(null),
  // For each server, when it was turned on or last paused, or null while it is off.
  enabledAt: z
    .record(z.string(), z.number().nullable())
    .default({ lx200: null, alpaca: null, indi: null }),
})

/** The servers' persisted settings. Their ports are in `settings.serverPorts`. */
export function loadServerSettingsStore(repository) {
  return loadRecordStore(repository, 'serverSettings', serverSettingsSchema)
}

/** The live state of the servers and of background solving. */
export function createConnectionsStore() {
  return createStore(() => ({
    // `error` is 'portInUse', 'failed' or null.
    servers: Object.fromEntries(SERVER_NAMES.map((name) => [name, { isOn: false, error: null }])),
    // See `selectLocalInterfaces`. Null until they have been listed.
    localInterfaces: null,
    // The newest slew or sync: `{ kind, targetName, refusal, isRecent, targetId or alignmentId }`.
    lastRequest: null,
    // `error` is a reason from `runtime/backgroundSolving.js`, or null.
    background: { isOn: false, error: null },
  }))
}

/** Returns a recent sync or refusal, or null. An accepted slew already shows as the new target. */
export function selectAnnouncedRequest({ lastRequest }) {
  const isAnnounced = lastRequest?.isRecent && (lastRequest.kind === 'sync' || lastRequest.refusal)
  return isAnnounced ? lastRequest : null
}
