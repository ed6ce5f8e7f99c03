import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import AlignPanel from '../components/align/AlignPanel'
import AlignPicture from '../components/align/AlignPicture'
import AlignStatus from '../components/align/AlignStatus'
import CameraNotice from '../components/camera/CameraNotice'
import CameraPanel from '../components/camera/CameraPanel'
import Dialog from '../components/Dialog'
import MountingNote from '../components/MountingNote'
import Notice from '../components/Notice'
import Page from '../components/Page'
import PrerequisitePage from '../components/PrerequisitePage'
import SkyHeader from '../components/SkyHeader'
import SkyPage from '../components/SkyPage'
import StarChoiceDialog from '../components/align/StarChoiceDialog'
import { useActiveTelescope } from '../hooks/useActiveTelescope'
import { useAlignmentRequest } from '../hooks/useAlignmentRequest'
import { useAlignmentStars } from '../hooks/useAlignmentStars'
import { useAlignPicture } from '../hooks/useAlignPicture'
import { useAppStore } from '../hooks/useAppStore'
import { useCameraControls } from '../hooks/useCameraControls'
import { useOpenScreen } from '../hooks/useOpenScreen'
import { useOrientationHold } from '../hooks/useOrientationHold'
import { usePrerequisite } from '../hooks/usePrerequisite'
import { useSolveLoop } from '../hooks/useSolveLoop'

const PREREQUISITES = ['telescope']

function AlignSession({ telescope }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openScreen = useOpenScreen()
  const [layout, setLayout] = useState(null)
  const [openDialog, setOpenDialog] = useState(null)
  const [isCameraPanelOpen, setIsCameraPanelOpen] = useState(false)
  const [frame, result] = useAppStore('solve', (solve) => [solve.frame, solve.result])
  const { candidates, star, neighbor, selectStar } = useAlignmentStars()
  const pictureProps = useAlignPicture({ frame, result, layout, candidates, star })
  const { outcome, isAligning, alignOnTarget } = useAlignmentRequest()
  const cameraControls = useCameraControls()
  useSolveLoop()
  useOrientationHold()

  async function finishAlignment() {
    if (!(await alignOnTarget(star.target.id))) return
    navigation.popToTop()
    openScreen('Catalog')
  }

  function closeDialog() {
    setOpenDialog(null)
  }

  function selectListedStar(targetId) {
    selectStar(targetId)
    closeDialog()
  }

  return (
    <SkyPage
      onLayoutChange={setLayout}
      background={pictureProps && <AlignPicture {...pictureProps} onSelectStar={selectStar} />}
      header={
        <>
          <SkyHeader
            title={t('align.title')}
            subtitle={telescope.name}
            onBack={navigation.goBack}
            action={{
              label: t('align.mounting.title'),
              icon: 'help-circle-outline',
              onPress: () => setOpenDialog('mounting'),
            }}
          />
          {outcome && outcome !== 'aligned' ? (
            <Notice message={t(`align.refusals.${outcome}`)} />
          ) : (
            <CameraNotice {...cameraControls} />
          )}
        </>
      }
      status={<AlignStatus result={result} exposure={cameraControls.exposure} />}
      panel={
        isCameraPanelOpen ? (
          <CameraPanel controls={cameraControls} onClose={() => setIsCameraPanelOpen(false)} />
        ) : (
          <AlignPanel
            star={star}
            neighborName={neighbor?.target.name}
            isAligning={isAligning}
            onAlign={finishAlignment}
            onChooseStar={() => setOpenDialog('stars')}
            onOpenExposure={() => setIsCameraPanelOpen(true)}
          />
        )
      }
    >
      {openDialog === 'stars' && (
        <StarChoiceDialog
          candidates={candidates}
          selectedTargetId={star?.target.id}
          onSelect={selectListedStar}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'mounting' && (
        <Dialog
          title={t('align.mounting.title')}
          onClose={closeDialog}
          closeLabel={t('general.done')}
        >
          <MountingNote />
        </Dialog>
      )}
    </SkyPage>
  )
}

/** The live camera with its solve, on which the user confirms the star in the eyepiece. */
export default function AlignScreen() {
  const missingPrerequisite = usePrerequisite(PREREQUISITES)
  const telescope = useActiveTelescope()
  const isFocused = useIsFocused()

  if (missingPrerequisite) return <PrerequisitePage {...missingPrerequisite} />
  // Behind another tab, the session would still build a preview of each frame that Guide solves.
  if (!isFocused) return <Page />
  return <AlignSession telescope={telescope} />
}
