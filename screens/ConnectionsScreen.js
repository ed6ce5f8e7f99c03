import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import ActivityPanel from '../components/connections/ActivityPanel'
import BackgroundPanel from '../components/connections/BackgroundPanel'
import ClientSetupDialog from '../components/connections/ClientSetupDialog'
import ClientSetupPanel from '../components/connections/ClientSetupPanel'
import RequestPanel from '../components/connections/RequestPanel'
import ServersPanel from '../components/connections/ServersPanel'
import SharingPanel from '../components/connections/SharingPanel'
import Notice from '../components/Notice'
import Page from '../components/Page'
import PremiumPrompt from '../components/PremiumPrompt'
import ScrollArea from '../components/ScrollArea'
import PlanetariumLinkSVG from '../components/svg/PlanetariumLinkSVG'
import { useBackgroundSolving } from '../hooks/useBackgroundSolving'
import { useLocalInterfaces } from '../hooks/useLocalInterfaces'
import { useOpenScreen } from '../hooks/useOpenScreen'
import { usePremiumFeature } from '../hooks/usePremiumFeature'
import { useServerActivity } from '../hooks/useServerActivity'
import { useServers } from '../hooks/useServers'
import { useViewport } from '../theme/useViewport'

function LockedConnections() {
  const openScreen = useOpenScreen()

  return (
    <ScrollArea className='w-full max-w-lg grow justify-center gap-5 self-center p-3'>
      <PlanetariumLinkSVG height={120} />
      <PremiumPrompt
        feature='servers'
        onOpenPaywall={() => openScreen('Paywall', { feature: 'servers' })}
      />
    </ScrollArea>
  )
}

function UnlockedConnections() {
  const { t } = useTranslation()
  const { isLandscape } = useViewport()
  const serverControls = useServers()
  const { position, clients, lastCommand, lastRequest, undoSync } = useServerActivity()
  const localInterfaces = useLocalInterfaces()
  const backgroundSolving = useBackgroundSolving()
  const openScreen = useOpenScreen()
  const [setupProgram, setSetupProgram] = useState(null)
  // Guide also leads through whatever is still missing: camera, location, telescope, alignment.
  const openGuide = () => openScreen('Guide')

  const statusPanels = (
    <>
      {lastRequest && (
        <RequestPanel request={lastRequest} onOpenGuide={openGuide} onUndoSync={undoSync} />
      )}
      <SharingPanel
        localInterfaces={localInterfaces}
        position={position}
        onFinishSetup={openGuide}
      />
    </>
  )
  const clientPanels = (
    <>
      <ActivityPanel clients={clients} lastCommand={lastCommand} />
      <ClientSetupPanel onSelectProgram={setSetupProgram} />
    </>
  )

  // The first column exists in both orientations, so that a rotation keeps a half-typed port.
  return (
    <View className='w-full max-w-5xl flex-1 flex-row self-center'>
      <ScrollArea style={{ flex: 1 }}>
        {!isLandscape && statusPanels}
        <ServersPanel {...serverControls} />
        {!isLandscape && clientPanels}
        <BackgroundPanel {...backgroundSolving} />
        <Notice severity='info' message={t('connections.privacy')} />
      </ScrollArea>

      {isLandscape && (
        <ScrollArea style={{ flex: 1 }} className='gap-3 py-3 pr-3'>
          {statusPanels}
          {clientPanels}
        </ScrollArea>
      )}

      {setupProgram && (
        <ClientSetupDialog
          program={setupProgram}
          address={localInterfaces?.[0]?.address}
          {...serverControls}
          onClose={() => setSetupProgram(null)}
        />
      )}
    </View>
  )
}

export default function ConnectionsScreen() {
  const isUnlocked = usePremiumFeature('servers')
  return <Page>{isUnlocked ? <UnlockedConnections /> : <LockedConnections />}</Page>
}
