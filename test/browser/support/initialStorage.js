import { addYears } from 'date-fns/addYears'
import { FRESH_WORLD, WORLD_STORAGE_KEY } from '../../../dev/browser/savedWorld'
import { BILLING_STORAGE_KEY } from '../../../dev/services/localBilling'
import { DEFAULT_CONDITIONS } from '../../../dev/simulator/conditions'
import { STORAGE_FORMAT } from '../../../stores/repository'

/** Turns the options of `startApp` into the localStorage entries that the page starts with. */
export function createInitialStorage({
  setup,
  time,
  site,
  conditions,
  nightMode,
  premium,
  settings,
  records,
  storage,
}) {
  const isFresh = setup === 'fresh'
  const permission = isFresh ? 'undetermined' : 'granted'
  const trueSite = { ...DEFAULT_CONDITIONS.site, ...site }
  const timeMs = new Date(time ?? FRESH_WORLD.timeMs).getTime()
  const world = {
    timeMs,
    conditions: {
      cameraPermission: permission,
      locationPermission: permission,
      site: trueSite,
      ...conditions,
    },
  }
  const entitlement = {
    premium: true,
    productId: 'local.premium',
    expiresAt: addYears(timeMs, 1).getTime(),
  }
  const savedSettings = {
    ...(!isFresh && { ...trueSite, hasCompletedFirstRun: true }),
    ...(nightMode && { nightMode }),
    ...settings,
  }
  const hasSettings = Object.keys(savedSettings).length > 0
  const savedRecords = {
    ...(hasSettings && { settings: savedSettings }),
    ...(premium && { entitlement: { ...entitlement, lastCheckedAt: timeMs } }),
    ...records,
  }

  return [
    [WORLD_STORAGE_KEY, JSON.stringify(world)],
    ...Object.entries(savedRecords).map(([path, data]) => [
      `skytiller/${path}`,
      JSON.stringify({ format: STORAGE_FORMAT, data }),
    ]),
    ...(premium ? [[BILLING_STORAGE_KEY, JSON.stringify(entitlement)]] : []),
    ...Object.entries(storage ?? {}),
  ]
}
