import { useAppStore } from './useAppStore'

/** Returns every setting, and `updateSettings(changes)`. */
export function useSettings() {
  const { updateFields, ...settings } = useAppStore('settings', (state) => state)
  return { settings, updateSettings: updateFields }
}
