import { useStore } from 'zustand'
import { eraseAppData } from '../../browser/savedWorld'
import ChoiceRow from '../controls/ChoiceRow'
import PanelButton from '../controls/PanelButton'
import SwitchRow from '../controls/SwitchRow'
import ValueRow from '../controls/ValueRow'

const ANSWER_OPTIONS = ['granted', 'denied']
const PERMISSION_OPTIONS = [{ value: 'undetermined', label: 'Not asked' }, ...ANSWER_OPTIONS]

export default function PhoneSection({ simulator }) {
  const conditions = useStore(simulator.store)
  const { hapticCount, isKeptAwake } = useStore(simulator.outputStore)

  function bindCondition(key) {
    return {
      value: conditions[key],
      onChange: (value) => simulator.setConditions({ [key]: value }),
    }
  }

  return (
    <>
      <ChoiceRow
        label='Camera'
        options={PERMISSION_OPTIONS}
        value={conditions.cameraPermission}
        onChange={(cameraPermission) => simulator.setConditionsInBackground({ cameraPermission })}
      />
      <ChoiceRow
        label='Location'
        options={PERMISSION_OPTIONS}
        value={conditions.locationPermission}
        onChange={(locationPermission) =>
          simulator.setConditionsInBackground({ locationPermission })
        }
      />
      <ChoiceRow
        label='Answer to a prompt'
        options={ANSWER_OPTIONS}
        {...bindCondition('permissionAnswer')}
      />
      <SwitchRow label='Online' {...bindCondition('isOnline')} />
      <SwitchRow label='GPS fix' {...bindCondition('hasGpsFix')} />
      <SwitchRow
        label='Gyroscope'
        value={conditions.phone.hasGyroscope}
        onChange={(hasGyroscope) => simulator.setConditions({ phone: { hasGyroscope } })}
      />
      <SwitchRow label='App in the foreground' {...bindCondition('isForeground')} />
      <ValueRow label='Vibrations' value={hapticCount} />
      <ValueRow label='Screen kept awake' value={isKeptAwake ? 'Yes' : 'No'} />
      <PanelButton
        icon='trash-outline'
        label='Reset to a fresh install'
        onPress={() => confirm('Erase all of the app’s data in this browser?') && eraseAppData()}
      />
    </>
  )
}
