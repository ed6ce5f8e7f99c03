import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { fetch } from 'expo/fetch'
import App from './App'
import AutoCameraHost from './components/AutoCameraHost'
import i18n from './localization/i18n'
import networkInterfacesModule from './modules/network-interfaces'
import storeBillingModule from './modules/store-billing'
import { createRuntimeLoader } from './runtime/runtimeLoader'
import { createBackground } from './services/background'
import { buildConfig } from './services/buildConfig'
import { camera, cameraViewController } from './services/camera'
import { clock } from './services/clock'
import { createCometLookup } from './services/comets'
import { createHttpDiagnostics } from './services/diagnostics'
import { display } from './services/display'
import { haptics } from './services/haptics'
import { keepAwake } from './services/keepAwake'
import { lifecycle } from './services/lifecycle'
import { location } from './services/location'
import { motion } from './services/motion'
import { network } from './services/network'
import { createNetworkInterfaces } from './services/networkInterfaces'
import { skyData } from './services/skyData'
import { sockets } from './services/sockets'
import { starIndex } from './services/starIndex'
import { createStoreBilling } from './services/storeBilling'
import { system } from './services/system'

// Created outside React: Android remounts the root while background solving keeps running.
const loadRuntime = createRuntimeLoader({
  background: createBackground(i18n.t),
  billing: { store: createStoreBilling(storeBillingModule, buildConfig) },
  camera,
  clock,
  comets: createCometLookup({ url: buildConfig.cometElementsUrl, fetch, clock }),
  diagnostics: createHttpDiagnostics(buildConfig.diagnosticsUrl),
  display,
  haptics,
  keepAwake,
  lifecycle,
  location,
  motion,
  network,
  networkInterfaces: createNetworkInterfaces(networkInterfacesModule),
  skyData,
  sockets,
  starIndex,
  storage: AsyncStorage,
  system,
})

registerRootComponent(function Root() {
  return (
    <App
      loadRuntime={loadRuntime}
      cameraHost={<AutoCameraHost controller={cameraViewController} />}
    />
  )
})
