import { useStore } from 'zustand'
import ChoiceRow from './controls/ChoiceRow'
import PanelButton from './controls/PanelButton'
import { PUSH_DIRECTIONS } from './useArrowKeys'

const STEP_OPTIONS = [5, 1, 0.1].map((value) => ({ value, label: `${value}°` }))

/** Four buttons that push the tube as the arrow keys do, and the size of their step. */
export default function PushPad({ simulator, stepDeg, onChangeStep, onPush }) {
  const mount = useStore(simulator.store, (conditions) => conditions.mount)

  return (
    <div className='sim-push'>
      <div className='sim-pad'>
        {PUSH_DIRECTIONS.map(({ key, icon, names, right, up }) => (
          <PanelButton
            key={key}
            isIconOnly
            icon={icon}
            label={`Push ${names[mount]}`}
            onPress={() => onPush(right * stepDeg, up * stepDeg)}
          />
        ))}
      </div>
      <ChoiceRow label='Step' options={STEP_OPTIONS} value={stepDeg} onChange={onChangeStep} />
      <p>
        Arrow keys push too. Hold Shift for a tenth.
        {mount === 'eq' && ' Up is north, right is west.'}
      </p>
    </div>
  )
}
