import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatCoordinate } from '../utils/formatCoordinate'
import { isLongitudeMirrored } from '../utils/locationForm'
import { parseLatitude, parseLongitude } from '../utils/parseCoordinates'
import { MAX_PAIR_LENGTH } from '../utils/splitCoordinatePair'
import FormTextField from './FormTextField'
import Notice from './Notice'

/** Its hint reads the input back, so that the user sees how it was understood. */
function CoordinateField({ control, name, parseText, onPaste }) {
  const { t } = useTranslation()
  const { field } = useController({ control, name })
  const { value: angleDeg, error } = parseText(field.value)

  // TextInput has no paste event, but typing adds only one character at a time.
  function handleChangeText(text) {
    field.onChange(text)
    if (Math.abs(text.length - field.value.length) > 1) onPaste(text)
  }

  return (
    <View className='flex-1'>
      <FormTextField
        control={control}
        name={name}
        label={t(`settings.coordinates.${name}.label`)}
        hint={
          error
            ? t(`settings.coordinates.${name}.hint`)
            : formatCoordinate(t, name, angleDeg, 'decimal')
        }
        keypad={name}
        maxLength={MAX_PAIR_LENGTH}
        onChangeText={handleChangeText}
      />
    </View>
  )
}

/** The latitude and longitude fields of `useLocationForm`, side by side. */
export default function CoordinateFields({ control, onPaste }) {
  const { t } = useTranslation()
  const { value: longitudeDeg, error } = parseLongitude(useWatch({ control, name: 'longitude' }))
  const utcOffsetHours = -new Date().getTimezoneOffset() / 60

  return (
    <>
      <View className='flex-row gap-3'>
        <CoordinateField
          control={control}
          name='latitude'
          parseText={parseLatitude}
          onPaste={onPaste}
        />
        <CoordinateField
          control={control}
          name='longitude'
          parseText={parseLongitude}
          onPaste={onPaste}
        />
      </View>
      {!error && isLongitudeMirrored(longitudeDeg, utcOffsetHours) && (
        <Notice
          message={t('settings.mirroredLongitude', {
            longitude: formatCoordinate(t, 'longitude', -longitudeDeg, 'decimal'),
          })}
        />
      )}
    </>
  )
}
