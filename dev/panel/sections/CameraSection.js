import { useRef, useState } from 'react'
import { useStore } from 'zustand'
import { decodePhoto } from '../../browser/decodePhoto'
import { DEFAULT_CONDITIONS } from '../../simulator/conditions'
import ChoiceRow from '../controls/ChoiceRow'
import PanelButton from '../controls/PanelButton'
import SwitchRow from '../controls/SwitchRow'
import LastSolveRows from './LastSolveRows'

const MAX_EXPOSURE_OPTIONS = [100, 250, DEFAULT_CONDITIONS.phone.maxExposureMs].map((value) => ({
  value,
  label: `${value / 1000} s`,
}))

export default function CameraSection({ simulator, stores }) {
  const { isLensCapped, isCameraInterrupted, phone } = useStore(simulator.store)
  const [hasPhoto, setHasPhoto] = useState(simulator.hasPhoto)
  const [unreadableName, setUnreadableName] = useState(null)
  const fileInputRef = useRef(null)

  function changePhoto(photo) {
    simulator.setPhoto(photo)
    setHasPhoto(photo !== null)
    setUnreadableName(null)
  }

  function handleFileChange({ target }) {
    const [file] = target.files
    // Choosing the same file again must fire another change.
    target.value = ''
    decodePhoto(file).then(changePhoto, () => setUnreadableName(file.name))
  }

  return (
    <>
      <SwitchRow
        label='Lens cap'
        value={isLensCapped}
        onChange={(value) => simulator.setConditions({ isLensCapped: value })}
      />
      <SwitchRow
        label='In use by another app'
        value={isCameraInterrupted}
        onChange={(value) => simulator.setConditions({ isCameraInterrupted: value })}
      />
      <SwitchRow
        label='Manual control'
        value={phone.hasManualControl}
        onChange={(hasManualControl) => simulator.setConditions({ phone: { hasManualControl } })}
      />
      <ChoiceRow
        label='Longest exposure'
        options={MAX_EXPOSURE_OPTIONS}
        value={phone.maxExposureMs}
        onChange={(maxExposureMs) => simulator.setConditions({ phone: { maxExposureMs } })}
      />
      <PanelButton
        icon='image-outline'
        label='Use a photo as the frame'
        onPress={() => fileInputRef.current.click()}
      />
      <input ref={fileInputRef} hidden type='file' accept='image/*' onChange={handleFileChange} />
      {hasPhoto && (
        <PanelButton icon='close' label='Remove the photo' onPress={() => changePhoto(null)} />
      )}
      {unreadableName && (
        <p role='alert'>{unreadableName} could not be read. Choose a JPEG or PNG.</p>
      )}
      <LastSolveRows solveStore={stores.solve} />
    </>
  )
}
