import { useStore } from 'zustand'
import ChoiceRow from './controls/ChoiceRow'
import PanelButton from './controls/PanelButton'
import { isSouthUp } from './mountControl'
import { PUSH_DIRECTIONS } from './useArrowKeys'

const STEP_OPTIONS = [5, 1, 0.1].map((value) => ({ value, label: `${value}°` }))

/** Four buttons that push the tube as the arrow keys do, and the size of their step. */
export default function PushPad({ simulator, stepDeg, onChangeStep, onPush }) {
  const conditions = useStore(simulator.store)
  const axisHint = isSouthUp(conditions)
    ? 'Up is south, right is east.'
    : 'Up is north, right is west.'

  return (
    <div className='sim-push'>
      <div className='sim-pad'>
        {PUSH_DIRECTIONS.map(({ key, icon, name, right, up }) => (
          <PanelButton
            key={key}
            isIconOnly
            icon={icon}
            label={`Push ${name}`}
            onPress={() => onPush(right * stepDeg, up * stepDeg)}
          />
        ))}
      </div>
      <ChoiceRow label='Step' options={STEP_OPTIONS} value={stepDeg} onChange={onChangeStep} />
      <p>Arrow keys push too. Hold Shift for a tenth. {conditions.mount === 'eq' && axisHint}</p>
    </div>
  )
}
