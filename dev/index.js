import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import App from '../App'
import storeBillingModule from '../modules/store-billing'
import { createRuntimeLoader } from '../runtime/runtimeLoader'
import { buildConfig } from '../services/buildConfig'
import { clock } from '../services/clock'
import { lifecycle } from '../services/lifecycle'
import { createStoreBilling } from '../services/storeBilling'
import { system } from '../services/system'
import { createLocalBilling } from './services/localBilling'
import { createLocalDisplay } from './services/localDisplay'
import { createLocalNetwork } from './services/localNetwork'

const loadRuntime = createRuntimeLoader({
  billing: {
    local: createLocalBilling({ clock, storage: AsyncStorage }),
    store: createStoreBilling(storeBillingModule, buildConfig.premiumProductId),
  },
  camera: { getPermission: async () => 'denied' },
  clock,
  display: createLocalDisplay(),
  lifecycle,
  network: createLocalNetwork(),
  storage: AsyncStorage,
  system,
})

registerRootComponent(function Root() {
  return <App loadRuntime={loadRuntime} />
})
