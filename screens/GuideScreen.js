import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AlignmentNotice from '../components/guide/AlignmentNotice'
import CameraNotice from '../components/camera/CameraNotice'
import ConfirmDialog from '../components/ConfirmDialog'
import RequestNotice from '../components/connections/RequestNotice'
import CueFigure from '../components/guide/CueFigure'
import CuePlate from '../components/guide/CuePlate'
import GuideActions from '../components/guide/GuideActions'
import GuideMessage from '../components/guide/GuideMessage'
import GuideStatus from '../components/guide/GuideStatus'
import PrerequisitePage from '../components/PrerequisitePage'
import SkyChart from '../components/guide/SkyChart'
import SkyHeader from '../components/SkyHeader'
import SkyPage from '../components/SkyPage'
import { useActiveTelescope } from '../hooks/useActiveTelescope'
import { useAlignmentRequest } from '../hooks/useAlignmentRequest'
import { useAppStore } from '../hooks/useAppStore'
import { useCameraControls } from '../hooks/useCameraControls'
import { useGuideDisplay, useGuideDisplayStore } from '../hooks/useGuideDisplay'
import { useGuideTarget } from '../hooks/useGuideTarget'
import { useLastObservedAt } from '../hooks/useObservations'
import { useOpenScreen } from '../hooks/useOpenScreen'
import { useOrientationHold } from '../hooks/useOrientationHold'
import { usePrerequisite } from '../hooks/usePrerequisite'
import { useRequestNotice } from '../hooks/useRequestNotice'
import { useSkyChart } from '../hooks/useSkyChart'
import { useSolveLoop } from '../hooks/useSolveLoop'
import { useTimeMs } from '../hooks/useTimeMs'
import { formatTargetSummary } from '../sky/targetSummary'
import { useTheme } from '../theme/useTheme'
import { useViewport } from '../theme/useViewport'
import { formatTime } from '../utils/formatTime'
import { getNightStartMs } from '../utils/observationNights'
import { MS_PER_HOUR } from '../utils/units'

const PREREQUISITES = ['location', 'telescope', 'alignment', 'target']
const STATUS_WITH_ADVICE_HEIGHT = 76
const STACKED_ARRIVAL_BANNER_HEIGHT = 100
const MIN_WIDTH_FOR_ONE_ROW_BANNER = 750
const MOUNT_AXES = { altaz: ['altitude', 'azimuth'], eq: ['declination', 'rightAscension'] }

function TargetHeader({ target }) {
  const { t } = useTranslation()
  const { isNight } = useTheme()
  const navigation = useNavigation()
  const openScreen = useOpenScreen()
  const timeMs = useTimeMs(MS_PER_HOUR)
  const updateSettings = useAppStore('settings', (settings) => settings.updateFields)
  const lastObservedAt = useLastObservedAt(target.id)
  // One stray tap of a glove must not cost the observer's dark adaptation.
  const [isConfirmingDayMode, setIsConfirmingDayMode] = useState(false)

  function setNightMode(nightMode) {
    setIsConfirmingDayMode(false)
    updateSettings({ nightMode })
  }

  return (
    <>
      <SkyHeader
        title={target.name}
        subtitle={
          lastObservedAt >= getNightStartMs(timeMs)
            ? t('guide.loggedAt', { time: formatTime(lastObservedAt) })
            : formatTargetSummary(t, target, timeMs)
        }
        onBack={() => (navigation.canGoBack() ? navigation.goBack() : openScreen('Catalog'))}
        action={{
          label: t(isNight ? 'guide.nightModeOff' : 'guide.nightModeOn'),
          icon: isNight ? 'sunny-outline' : 'moon-outline',
          onPress: () => (isNight ? setIsConfirmingDayMode(true) : setNightMode('on')),
        }}
      />
      {isConfirmingDayMode && (
        <ConfirmDialog
          title={t('guide.dayMode.title')}
          message={t('guide.dayMode.message')}
          confirmLabel={t('guide.dayMode.confirm')}
          confirmVariant='primary'
          onConfirm={() => setNightMode('off')}
          onCancel={() => setIsConfirmingDayMode(false)}
        />
      )}
    </>
  )
}

function LiveChart({ displayStore, layout, eyepieceFovArcmin }) {
  const { scene, motion } = useSkyChart(layout, eyepieceFovArcmin)
  const appearance = useGuideDisplay(displayStore, (display) => display.crosshairAppearance)
  return (
    scene && (
      <SkyChart
        scene={scene}
        motion={motion}
        appearance={appearance}
        eyepieceFovArcmin={eyepieceFovArcmin}
      />
    )
  )
}

function LiveStatus({ displayStore }) {
  return <GuideStatus {...useGuideDisplay(displayStore, (display) => display.status)} />
}

function findCue({ cues }, axis) {
  return cues?.find((cue) => cue.axis === axis) ?? {}
}

function LiveFigure({ displayStore, axis }) {
  const angleText = useGuideDisplay(displayStore, (display) => findCue(display, axis).angleText)
  return <CueFigure angleText={angleText} />
}

function LiveCue({ displayStore, axis }) {
  const cue = useGuideDisplay(displayStore, (display) => {
    const { direction, arrow } = findCue(display, axis)
    return { direction, arrow, isEstimated: display.status.isEstimated }
  })
  return (
    <CuePlate axis={axis} {...cue}>
      <LiveFigure displayStore={displayStore} axis={axis} />
    </CuePlate>
  )
}

function GuideSession({ target, telescope }) {
  const { isLandscape, width } = useViewport()
  const isBannerStacked = width < MIN_WIDTH_FOR_ONE_ROW_BANNER
  const openScreen = useOpenScreen()
  const [layout, setLayout] = useState(null)
  const refinement = useAlignmentRequest()
  const cameraControls = useCameraControls()
  const requestNotice = useRequestNotice()
  const displayStore = useGuideDisplayStore()
  const [message, alignmentWarning, canRefine, isCentered] = useGuideDisplay(
    displayStore,
    (display) => [
      display.message,
      display.alignmentWarning,
      display.canRefine,
      display.status.state === 'centered',
    ]
  )
  useSolveLoop()
  useOrientationHold()

  return (
    <SkyPage
      onLayoutChange={setLayout}
      background={
        <LiveChart
          displayStore={displayStore}
          layout={layout}
          eyepieceFovArcmin={telescope.eyepieceFovArcmin}
        />
      }
      header={
        <>
          <TargetHeader target={target} />
          <AlignmentNotice
            outcome={refinement.outcome}
            warning={alignmentWarning}
            onUndo={refinement.undoAlignment}
            onRealign={() => openScreen('Align')}
          />
          <RequestNotice {...requestNotice} />
          <CameraNotice {...cameraControls} exposureAdvice={null} />
        </>
      }
      status={(!message || message === 'noPosition') && <LiveStatus displayStore={displayStore} />}
      statusHeight={isBannerStacked ? STACKED_ARRIVAL_BANNER_HEIGHT : STATUS_WITH_ADVICE_HEIGHT}
      panel={
        <>
          <View className={`gap-2 ${isLandscape ? 'flex-1 flex-col' : 'flex-row'}`}>
            {MOUNT_AXES[telescope.mount].map((axis) => (
              <LiveCue key={axis} displayStore={displayStore} axis={axis} />
            ))}
          </View>
          <GuideActions
            isCentered={isCentered}
            canRefine={canRefine}
            isRefining={refinement.isAligning}
            onRefine={() => refinement.alignOnTarget(target.id)}
            onLog={() => openScreen('ObservationForm', { targetId: target.id })}
          />
        </>
      }
    >
      {message && <GuideMessage kind={message} onChooseTarget={() => openScreen('Catalog')} />}
    </SkyPage>
  )
}

/** The main screen: which way to push, and the crosshair that shows the target is reached. */
export default function GuideScreen() {
  const missingPrerequisite = usePrerequisite(PREREQUISITES)
  const target = useGuideTarget()
  const telescope = useActiveTelescope()

  if (missingPrerequisite) return <PrerequisitePage {...missingPrerequisite} />
  return <GuideSession target={target} telescope={telescope} />
}
