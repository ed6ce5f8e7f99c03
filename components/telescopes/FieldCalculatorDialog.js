import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useViewport } from '../../theme/useViewport'
import { createEyepieceFormSchema } from '../../utils/telescopeForm'
import Button from '../Button'
import Dialog from '../Dialog'
import FormTextField from '../FormTextField'

const FIELD_UNITS = { eyepieceFocalLengthMm: 'mm', apparentFovDeg: '°', focalLengthMm: 'mm' }

/** Works out the true field from the numbers printed on the telescope and the eyepiece. */
export default function FieldCalculatorDialog({ focalLengthText, onApply, onClose }) {
  const { t } = useTranslation()
  const { isLandscape } = useViewport()
  const schema = createEyepieceFormSchema(t)
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      focalLengthMm: focalLengthText,
      eyepieceFocalLengthMm: '',
      apparentFovDeg: '52',
    },
  })
  const { control } = form
  const calculation = schema.safeParse(useWatch({ control }))

  return (
    <Dialog
      title={t('telescopes.calculator.title')}
      isWide={isLandscape}
      onClose={onClose}
      closeLabel={t('general.cancel')}
      actions={
        <Button
          label={
            calculation.success
              ? t('telescopes.calculator.applyValue', calculation.data)
              : t('telescopes.calculator.apply')
          }
          variant='primary'
          onPress={form.handleSubmit(onApply)}
          style={{ flex: 1 }}
        />
      }
    >
      <View className={`gap-3 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
        {Object.entries(FIELD_UNITS).map(([name, unit]) => (
          <View key={name} className={isLandscape ? 'flex-1' : 'w-full'}>
            <FormTextField
              control={control}
              name={name}
              label={t(`telescopes.calculator.labels.${name}`)}
              hint={t(`telescopes.calculator.hints.${name}`)}
              unit={unit}
              keypad='number'
            />
          </View>
        ))}
      </View>
    </Dialog>
  )
}
