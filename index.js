import { registerRootComponent } from 'expo'
import App from './App'
import AutoCameraHost from './components/camera/AutoCameraHost'
import i18n from './localization/i18n'
import { createRuntimeLoader } from './runtime/runtimeLoader'
import { cameraViewController } from './services/camera'
import { createPhoneServices } from './services/phoneServices'

// Created outside React: Android remounts the root while background solving keeps running.
const loadRuntime = createRuntimeLoader(createPhoneServices(i18n.t))
const cameraHost = <AutoCameraHost controller={cameraViewController} />

registerRootComponent(function Root() {
  return <App loadRuntime={loadRuntime} cameraHost={cameraHost} />
})
