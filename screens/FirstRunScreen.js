import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from '../components/AppText'
import CoordinateFields from '../components/CoordinateFields'
import FirstRunActions from '../components/firstRun/FirstRunActions'
import Page from '../components/Page'
import PermissionPanel from '../components/firstRun/PermissionPanel'
import ScrollArea from '../components/ScrollArea'
import Wordmark from '../components/Wordmark'
import { useFirstRun } from '../hooks/useFirstRun'
import { useLocationForm } from '../hooks/useLocationForm'
import { useViewport } from '../theme/useViewport'

// On a shorter screen, the typed location takes the room of what came before it.
const MIN_TALL_HEIGHT = 760

export default function FirstRunScreen() {
  const { t } = useTranslation()
  const { height, isLandscape } = useViewport()
  const firstRun = useFirstRun()
  const { control, applyCoordinatePair, saveLocation } = useLocationForm()
  const { cameraStatus, gpsStatus, needsTypedLocation, finishFirstRun } = firstRun

  const isTall = height >= MIN_TALL_HEIGHT

  const introduction = (
    <View className='grow items-center gap-3 pb-5'>
      <Wordmark markSize={isTall ? 96 : 64} />
      <AppText className='max-w-sm px-3 text-center'>{t('firstRun.introduction')}</AppText>
    </View>
  )

  return (
    <Page>
      <View
        className={`my-auto w-full max-w-5xl flex-1 flex-row justify-center self-center ${isLandscape ? 'max-h-[520px]' : 'max-h-[960px]'}`}
      >
        {isLandscape && (
          <View className='flex-1'>
            <ScrollArea className='grow justify-center p-3'>{introduction}</ScrollArea>
          </View>
        )}

        <View className='max-w-xl flex-1'>
          <ScrollArea className='grow justify-center gap-3 px-3 pt-3'>
            {!isLandscape && (isTall || !needsTypedLocation) && introduction}
            {(isTall || !isLandscape || !needsTypedLocation) && (
              <PermissionPanel
                icon='camera-outline'
                title={t('firstRun.camera')}
                reason={t('firstRun.cameraReason')}
                status={cameraStatus}
                statusText={
                  cameraStatus !== 'undetermined' && t(`firstRun.cameraStatus.${cameraStatus}`)
                }
              />
            )}
            <PermissionPanel
              icon='location-outline'
              title={t('firstRun.location')}
              reason={t('firstRun.locationReason')}
              status={gpsStatus}
              statusText={gpsStatus !== 'idle' && t(`firstRun.gpsStatus.${gpsStatus}`)}
            >
              {needsTypedLocation && (
                <CoordinateFields control={control} onPaste={applyCoordinatePair} />
              )}
            </PermissionPanel>
          </ScrollArea>

          <FirstRunActions
            hasRequested={firstRun.hasRequested}
            onRequest={firstRun.requestPermissions}
            onContinue={needsTypedLocation ? () => saveLocation(finishFirstRun) : finishFirstRun}
            onSkip={needsTypedLocation ? finishFirstRun : null}
          />
        </View>
      </View>
    </Page>
  )
}
