import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { createTelescopeFormSchema, getTelescopeFormValues } from '../utils/telescopeForm'
import { useAppStore } from './useAppStore'
import { useDiscardGuard } from './useDiscardGuard'

/** The form for the telescope with `telescopeId`, or for a new one when it is undefined. */
export function useTelescopeForm(telescopeId) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { telescopes, addTelescope, updateTelescope } = useAppStore('telescopes', (state) => state)
  const form = useForm({
    resolver: zodResolver(createTelescopeFormSchema(t)),
    defaultValues: getTelescopeFormValues(telescopes.find(({ id }) => id === telescopeId)),
  })
  const discardGuard = useDiscardGuard(form.formState.isDirty)

  function saveTelescope(fields) {
    if (telescopeId) updateTelescope(telescopeId, fields)
    else addTelescope(fields)
    navigation.goBack()
  }

  function setNumbers(numbersByField) {
    for (const [name, value] of Object.entries(numbersByField)) {
      form.setValue(name, String(value), { shouldDirty: true, shouldValidate: true })
    }
  }

  return {
    control: form.control,
    getValues: form.getValues,
    setNumbers,
    submitForm: form.handleSubmit((fields) =>
      discardGuard.closeScreenOnce(() => saveTelescope(fields))
    ),
    discardDialogProps: discardGuard.dialogProps,
  }
}
