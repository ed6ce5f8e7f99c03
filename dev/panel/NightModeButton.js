import { useStore } from 'zustand'
import PanelButton from './controls/PanelButton'

/** Switches the app's own night mode setting, which First run gives no way to reach. */
export default function NightModeButton({ runtime }) {
  const { updateFields } = useStore(runtime.stores.settings)

  return (
    <PanelButton
      icon='contrast-outline'
      label='Day or night colors'
      onPress={() => updateFields({ nightMode: runtime.nightMode.isNight() ? 'off' : 'on' })}
    />
  )
}
