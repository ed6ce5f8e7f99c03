import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from '../AppText'
import FormTextField from '../FormTextField'
import Panel from '../Panel'

// In the order in which the Minor Planet Center publishes them.
const FIELDS = [
  { name: 'tp', keypad: 'coordinate', isWide: true, hasHint: true },
  { name: 'q', keypad: 'number', unit: 'au' },
  { name: 'e', keypad: 'number' },
  { name: 'w', keypad: 'number', unit: '°' },
  { name: 'om', keypad: 'number', unit: '°' },
  { name: 'i', keypad: 'number', unit: '°' },
  { name: 'epoch', keypad: 'coordinate', isWide: true, hasHint: true },
  { name: 'absoluteMagnitude', keypad: 'coordinate', hasHint: true },
  { name: 'slope', keypad: 'number', hasHint: true },
]

/** A comet's orbital elements and brightness parameters. */
export default function OrbitFields({ control }) {
  const { t } = useTranslation()

  return (
    <Panel className='gap-3'>
      <AppText role='heading' variant='heading'>
        {t('userObjects.elements')}
      </AppText>
      <View className='flex-row flex-wrap gap-x-2 gap-y-3'>
        {FIELDS.map(({ name, isWide, hasHint, ...fieldProps }) => (
          <View key={name} className={isWide ? 'w-full' : 'grow basis-2/5'}>
            <FormTextField
              control={control}
              name={name}
              label={t(`userObjects.fields.${name}`)}
              hint={hasHint ? t(`userObjects.hints.${name}`) : undefined}
              {...fieldProps}
            />
          </View>
        ))}
      </View>
    </Panel>
  )
}
