import { registerRootComponent } from 'expo'
import App from '../../App'
import AutoCameraHost from '../../components/camera/AutoCameraHost'
import i18n from '../../localization/i18n'
import { createRuntimeLoader } from '../../runtime/runtimeLoader'
import { cameraViewController } from '../../services/camera'
import { createPhoneServices } from '../../services/phoneServices'
import { reportMissingKeys } from '../reportMissingKeys'
import { addOnlineStandIns } from '../services/onlineStandIns'

// The entry of `npm run dev:phone`: the phone's own hardware, with no store or server needed.
const loadRuntime = createRuntimeLoader(addOnlineStandIns(createPhoneServices(i18n.t)))
const cameraHost = <AutoCameraHost controller={cameraViewController} />

reportMissingKeys()
registerRootComponent(function PhoneRoot() {
  return <App loadRuntime={loadRuntime} cameraHost={cameraHost} />
})
