import { createLocalBilling } from './localBilling'
import { createLocalComets } from './localComets'
import { createLocalDiagnostics } from './localDiagnostics'

/** Returns `services` with a local version of each one that needs the internet. */
export function addOnlineStandIns(services) {
  const { billing, clock, storage } = services

  return {
    ...services,
    billing: { local: createLocalBilling({ clock, storage }), ...billing },
    comets: createLocalComets({ clock }),
    diagnostics: createLocalDiagnostics(),
  }
}
