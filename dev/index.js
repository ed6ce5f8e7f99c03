import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { Platform } from 'react-native'
import storeBillingModule from '../modules/store-billing'
import { createRuntimeLoader } from '../runtime/runtimeLoader'
import { buildConfig } from '../services/buildConfig'
import { skyData } from '../services/skyData'
import { createStoreBilling } from '../services/storeBilling'
import { createBrowserHost } from './browser/browserHost'
import { createPhoneHost } from './phoneHost'
import { reportMissingKeys } from './reportMissingKeys'
import { createLocalBilling } from './services/localBilling'
import { createLocalComets } from './services/localComets'
import { createLocalDiagnostics } from './services/localDiagnostics'
import { createLocalDisplay } from './services/localDisplay'
import { createLocalNetwork } from './services/localNetwork'
import { servedStarIndex } from './services/servedStarIndex'

// The host supplies the hardware: simulated in a browser, real on a phone.
const host = Platform.OS === 'web' ? createBrowserHost() : createPhoneHost()
const { clock } = host.services

const services = {
  ...host.services,
  billing: {
    local: createLocalBilling({ clock, storage: AsyncStorage }),
    store: createStoreBilling(storeBillingModule, buildConfig),
  },
  comets: createLocalComets({ clock }),
  diagnostics: createLocalDiagnostics(),
  display: createLocalDisplay(),
  network: createLocalNetwork(),
  skyData,
  starIndex: servedStarIndex,
  storage: AsyncStorage,
}

reportMissingKeys()
registerRootComponent(host.createRoot({ services, loadRuntime: createRuntimeLoader(services) }))
