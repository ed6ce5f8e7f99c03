import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { clampToRange } from '../utils/numbers'
import AppText from './AppText'
import Button from './Button'

/** A number from `min` to `max` that is changed by two wide buttons instead of typing. */
export default function Stepper({ label, value, valueText, min, max, step, onChange }) {
  const { t } = useTranslation()

  return (
    <View className='flex-row items-center gap-2'>
      <Button
        label={t('input.decrease', { label })}
        icon='remove'
        isIconOnly
        disabled={value <= min}
        onPress={() => onChange(clampToRange(value - step, min, max))}
        style={{ flex: 1 }}
      />
      <AppText variant='title' aria-live='polite' className='flex-1 text-center'>
        {valueText}
      </AppText>
      <Button
        label={t('input.increase', { label })}
        icon='add'
        isIconOnly
        disabled={value >= max}
        onPress={() => onChange(clampToRange(value + step, min, max))}
        style={{ flex: 1 }}
      />
    </View>
  )
}
