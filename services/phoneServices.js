import AsyncStorage from '@react-native-async-storage/async-storage'
import { fetch } from 'expo/fetch'
import networkInterfacesModule from '../modules/network-interfaces'
import storeBillingModule from '../modules/store-billing'
import { createBackground } from './background'
import { buildConfig } from './buildConfig'
import { camera } from './camera'
import { clock } from './clock'
import { createCometLookup } from './comets'
import { createHttpDiagnostics } from './diagnostics'
import { display } from './display'
import { haptics } from './haptics'
import { keepAwake } from './keepAwake'
import { lifecycle } from './lifecycle'
import { location } from './location'
import { motion } from './motion'
import { network } from './network'
import { createNetworkInterfaces } from './networkInterfaces'
import { skyData } from './skyData'
import { sockets } from './sockets'
import { starIndex } from './starIndex'
import { createStoreBilling } from './storeBilling'
import { system } from './system'

/** Every real service. Call it once. `t` translates the background solving notification. */
export function createPhoneServices(t) {
  return {
    background: createBackground(t),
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
  }
}
