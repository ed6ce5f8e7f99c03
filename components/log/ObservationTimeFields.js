import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/units'
import Chip from '../Chip'
import FormTextField from '../FormTextField'

const STEP_OFFSETS_MS = {
  dayEarlier: -MS_PER_DAY,
  hourEarlier: -MS_PER_HOUR,
  tenMinutesEarlier: -10 * MS_PER_MINUTE,
  now: Infinity,
}

/** The date and time of an observation, typed or stepped. System pickers cannot be made red. */
export default function ObservationTimeFields({ control, onStep }) {
  const { t } = useTranslation()

  return (
    <View className='gap-2'>
      <View className='flex-row gap-2'>
        <View className='flex-[3]'>
          <FormTextField
            control={control}
            name='dateText'
            label={t('log.date')}
            keypad='coordinate'
          />
        </View>
        <View className='flex-[2]'>
          <FormTextField
            control={control}
            name='timeText'
            label={t('log.time')}
            keypad='coordinate'
          />
        </View>
      </View>
      <View className='flex-row flex-wrap gap-1.5'>
        {Object.entries(STEP_OFFSETS_MS).map(([key, offsetMs]) => (
          <Chip key={key} label={t(`log.steps.${key}`)} onPress={() => onStep(offsetMs)} />
        ))}
      </View>
    </View>
  )
}
