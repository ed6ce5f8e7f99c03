import { useState } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Button from '../components/Button'
import EditorPage from '../components/EditorPage'
import FieldCalculatorDialog from '../components/telescopes/FieldCalculatorDialog'
import FormChoiceField from '../components/FormChoiceField'
import FormTextField from '../components/FormTextField'
import ToggleRow from '../components/ToggleRow'
import { useTelescopeForm } from '../hooks/useTelescopeForm'
import { MOUNT_TYPES, TELESCOPE_TYPES } from '../utils/telescopeSchema'

/** Adds a telescope profile, or edits the one in `route.params.telescopeId`. */
export default function TelescopeFormScreen({ navigation, route }) {
  const { t } = useTranslation()
  const telescopeId = route.params?.telescopeId
  const { control, getValues, setNumbers, submitForm, discardDialogProps } =
    useTelescopeForm(telescopeId)
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false)

  function applyCalculation(numbersByField) {
    setNumbers(numbersByField)
    setIsCalculatorOpen(false)
  }

  const typeOptions = TELESCOPE_TYPES.map((value) => ({
    value,
    label: t(`telescopes.types.${value}`),
  }))
  const mountOptions = MOUNT_TYPES.map((value) => ({
    value,
    label: t(`telescopes.mounts.${value}`),
  }))

  return (
    <EditorPage
      title={t(telescopeId ? 'telescopes.editTitle' : 'telescopes.add')}
      discardDialogProps={discardDialogProps}
      onSave={submitForm}
      onBack={navigation.goBack}
      firstColumn={
        <>
          <FormTextField control={control} name='name' label={t('telescopes.name')} />
          <FormChoiceField
            control={control}
            name='type'
            label={t('telescopes.type')}
            options={typeOptions}
          />
          <FormChoiceField
            control={control}
            name='mount'
            label={t('telescopes.mount')}
            hint={t('telescopes.mountHint')}
            options={mountOptions}
          />
        </>
      }
      secondColumn={
        <>
          <FormTextField
            control={control}
            name='focalLengthMm'
            label={t('telescopes.focalLength')}
            hint={t('telescopes.focalLengthHint')}
            unit='mm'
            keypad='number'
          />
          <FormTextField
            control={control}
            name='eyepieceFovArcmin'
            label={t('telescopes.eyepieceFov')}
            hint={t('telescopes.eyepieceFovHint')}
            unit={t('telescopes.arcminutes')}
            keypad='number'
          />
          <Button
            label={t('telescopes.calculator.title')}
            icon='calculator-outline'
            onPress={() => setIsCalculatorOpen(true)}
          />
          {isCalculatorOpen && (
            <FieldCalculatorDialog
              focalLengthText={getValues('focalLengthMm')}
              onApply={applyCalculation}
              onClose={() => setIsCalculatorOpen(false)}
            />
          )}
          <Controller
            control={control}
            name='reverseLeftRight'
            render={({ field }) => (
              <ToggleRow
                label={t('telescopes.reverseLeftRight')}
                hint={t('telescopes.reverseLeftRightHint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </>
      }
    />
  )
}
