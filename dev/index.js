import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import storeBillingModule from '../modules/store-billing'
import { createRuntimeLoader } from '../runtime/runtimeLoader'
import { buildConfig } from '../services/buildConfig'
import { skyData } from '../services/skyData'
import { createStoreBilling } from '../services/storeBilling'
import { createBrowserHost } from './browser/browserHost'
import { reportMissingKeys } from './reportMissingKeys'
import { createLocalDisplay } from './services/localDisplay'
import { createLocalNetwork } from './services/localNetwork'
import { addOnlineStandIns } from './services/onlineStandIns'
import { servedStarIndex } from './services/servedStarIndex'

// The entry of `npm run dev`. The host supplies the simulated hardware.
const host = createBrowserHost()

const services = addOnlineStandIns({
  ...host.services,
  billing: { store: createStoreBilling(storeBillingModule, buildConfig) },
  display: createLocalDisplay(),
  network: createLocalNetwork(),
  skyData,
  starIndex: servedStarIndex,
  storage: AsyncStorage,
})

reportMissingKeys()
registerRootComponent(host.createRoot({ services, loadRuntime: createRuntimeLoader(services) }))
