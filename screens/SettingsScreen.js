import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import Page from '../components/Page'
import ScrollArea from '../components/ScrollArea'
import AboutSettings from '../components/settings/AboutSettings'
import DisplaySettings from '../components/settings/DisplaySettings'
import LocationSettings from '../components/settings/LocationSettings'
import ObservingSettings from '../components/settings/ObservingSettings'
import SettingsSection from '../components/settings/SettingsSection'
import SubscriptionSettings from '../components/settings/SubscriptionSettings'
import ToggleRow from '../components/ToggleRow'
import { useGps } from '../hooks/useGps'
import { useMayHaveManualControl } from '../hooks/useMayHaveManualControl'
import { useOpenScreen } from '../hooks/useOpenScreen'
import { usePurchases } from '../hooks/usePurchases'
import { useRuntime } from '../hooks/useRuntime'
import { useSettings } from '../hooks/useSettings'
import { useSite } from '../hooks/useSite'
import { useSubscription } from '../hooks/useSubscription'
import { useTimeMs } from '../hooks/useTimeMs'

const CLOCK_INTERVAL_MS = 5000

export default function SettingsScreen() {
  const { t } = useTranslation()
  const { system } = useRuntime().services
  const { settings, updateSettings } = useSettings()
  const site = useSite()
  const timeMs = useTimeMs(CLOCK_INTERVAL_MS)
  const gps = useGps()
  const hasManualExposure = useMayHaveManualControl()
  const subscription = useSubscription()
  const purchases = usePurchases()
  const openScreen = useOpenScreen()
  // Guide and Best Tonight send the user here when there is no location.
  const [isLocationFirst] = useState(site === null)

  const locationSettings = (
    <LocationSettings
      settings={settings}
      site={site}
      timeMs={timeMs}
      gps={gps}
      onChange={updateSettings}
      onTypeLocation={() => openScreen('LocationForm')}
    />
  )

  return (
    <Page>
      <ScrollArea className='w-full max-w-3xl gap-5 self-center px-3 py-4'>
        {isLocationFirst && locationSettings}
        <DisplaySettings settings={settings} onChange={updateSettings} />
        <ObservingSettings
          settings={settings}
          hasManualExposure={hasManualExposure}
          onChange={updateSettings}
        />
        {!isLocationFirst && locationSettings}
        <SubscriptionSettings
          subscription={subscription}
          purchases={purchases}
          onOpenPaywall={() => openScreen('Paywall')}
        />
        <SettingsSection title={t('settings.privacy')}>
          <ToggleRow
            label={t('settings.diagnostics')}
            hint={t('settings.diagnosticsHint')}
            value={settings.diagnosticsOptIn}
            onChange={(diagnosticsOptIn) => updateSettings({ diagnosticsOptIn })}
          />
        </SettingsSection>
        <AboutSettings version={system.getAppVersion()} />
      </ScrollArea>
    </Page>
  )
}
