import { useAppStore } from './useAppStore'

export function useIsNight() {
  return useAppStore('settings', (settings) => settings.nightMode === 'on')
}
