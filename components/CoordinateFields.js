import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import FormTextField from './FormTextField'

/** The latitude and longitude fields of `useLocationForm`, side by side. */
export default function CoordinateFields({ control }) {
  const { t } = useTranslation()

  return (
    <View className='flex-row gap-3'>
      {['latitude', 'longitude'].map((name) => (
        <View key={name} className='flex-1'>
          <FormTextField
            control={control}
            name={name}
            label={t(`settings.coordinates.${name}.label`)}
            hint={t(`settings.coordinates.${name}.hint`)}
            unit='°'
            keypad='coordinate'
          />
        </View>
      ))}
    </View>
  )
}
