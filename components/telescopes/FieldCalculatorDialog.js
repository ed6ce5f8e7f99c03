import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { createEyepieceFormSchema } from '../../utils/telescopeForm'
import Button from '../Button'
import Dialog from '../Dialog'
import FormTextField from '../FormTextField'

/** Works out the true field from the numbers printed on the telescope and the eyepiece. */
export default function FieldCalculatorDialog({ focalLengthText, onApply, onClose }) {
  const { t } = useTranslation()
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
      onClose={onClose}
      actions={
        <>
          <Button label={t('general.cancel')} onPress={onClose} style={{ flex: 1 }} />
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
        </>
      }
    >
      <FormTextField
        control={control}
        name='eyepieceFocalLengthMm'
        label={t('telescopes.calculator.eyepieceFocalLength')}
        hint={t('telescopes.calculator.eyepieceFocalLengthHint')}
        unit='mm'
        keypad='number'
      />
      <FormTextField
        control={control}
        name='apparentFovDeg'
        label={t('telescopes.calculator.apparentFov')}
        hint={t('telescopes.calculator.apparentFovHint')}
        unit='°'
        keypad='number'
      />
      <FormTextField
        control={control}
        name='focalLengthMm'
        label={t('telescopes.calculator.focalLength')}
        unit='mm'
        keypad='number'
      />
    </Dialog>
  )
}
