import BackgroundSection from './sections/BackgroundSection'
import CameraSection from './sections/CameraSection'
import MountSection from './sections/MountSection'
import PhoneSection from './sections/PhoneSection'
import PremiumSection from './sections/PremiumSection'
import SkySection from './sections/SkySection'

export const PHONE_SECTION_TITLE = 'Phone and permissions'

/** The panel's sections. Each `Content` receives `simulator`, `services` and the app's `stores`. */
export const SECTIONS = [
  { title: 'Time, site and weather', Content: SkySection },
  { title: 'Mount and holder', Content: MountSection },
  { title: 'Camera', Content: CameraSection },
  { title: PHONE_SECTION_TITLE, Content: PhoneSection },
  { title: 'Background solving', Content: BackgroundSection },
  { title: 'Premium, display and diagnostics', Content: PremiumSection },
]
