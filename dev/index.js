import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import App from '../App'
import { createRuntime } from '../runtime/createRuntime'
import { clock } from '../services/clock'
import { lifecycle } from '../services/lifecycle'
import { system } from '../services/system'

const runtimePromise = createRuntime({
  clock,
  lifecycle,
  storage: AsyncStorage,
  system,
})

registerRootComponent(function Root() {
  return <App runtimePromise={runtimePromise} />
})
