import { useStore } from 'zustand'
import ChoiceRow from '../controls/ChoiceRow'
import InputRow from '../controls/InputRow'
import PanelButton from '../controls/PanelButton'
import SwitchRow from '../controls/SwitchRow'
import { changeMount } from '../mountControl'

const MOUNT_OPTIONS = [
  { value: 'altaz', label: 'Alt/Az' },
  { value: 'eq', label: 'RA/Dec' },
]
const KNOCK_DEG = 1
const FLIP_DURATION_MS = 3000

export default function MountSection({ simulator }) {
  const { mount, phone } = useStore(simulator.store)
  const { tube } = simulator
  const updatePhone = (changes) => simulator.setConditions({ phone: changes })

  function flipTube() {
    const pierSide = tube.getPierSide() === 'east' ? 'west' : 'east'
    tube.turnToDirection(tube.getDirection(), { pierSide, durationMs: FLIP_DURATION_MS })
  }

  return (
    <>
      <ChoiceRow
        label='Axes'
        options={MOUNT_OPTIONS}
        value={mount}
        onChange={(value) => changeMount(simulator, value)}
      />
      {mount === 'eq' && (
        <PanelButton
          icon='swap-horizontal'
          label='Flip to the other pier side'
          onPress={flipTube}
        />
      )}
      <InputRow
        label='Phone off axis (°)'
        type='number'
        min={0}
        max={30}
        value={phone.offAxisDeg}
        onChange={(text) => updatePhone({ offAxisDeg: Number(text) })}
      />
      <InputRow
        label='Phone roll (°)'
        type='number'
        min={-180}
        max={180}
        value={phone.rollDeg}
        onChange={(text) => updatePhone({ rollDeg: Number(text) })}
      />
      <SwitchRow
        label='Mirror cradle'
        value={phone.mirrored}
        onChange={(mirrored) => updatePhone({ mirrored })}
      />
      <PanelButton
        icon='hand-left-outline'
        label={`Knock the phone by ${KNOCK_DEG}°`}
        onPress={() => simulator.knockPhone(KNOCK_DEG)}
      />
      <p>The axes follow the app’s active telescope. After moving the phone, align again.</p>
    </>
  )
}
