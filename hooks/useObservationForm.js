import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { getInitialObservation } from '../stores/initialObservation'
import {
  createObservationFormSchema,
  createTimeValues,
  readObservedAt,
} from '../utils/observationForm'
import { useDiscardGuard } from './useDiscardGuard'
import { useRuntime } from './useRuntime'

/** The observation form for the route's `params`. Each change is stored as a draft. */
export function useObservationForm(params) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const runtime = useRuntime()
  const { stores, observer } = runtime
  const { saveDraft, deleteDraft } = stores.observationDrafts.getState()
  const [initial] = useState(() => getInitialObservation(runtime, params))
  const form = useForm({
    defaultValues: initial.values,
    resolver: zodResolver(createObservationFormSchema(t, observer.getTimeMs)),
  })
  const values = useWatch({ control: form.control })
  const { isDirty, isSubmitted, errors } = form.formState
  const hasUnsavedInput = isDirty || initial.isDraft
  const guard = useDiscardGuard(hasUnsavedInput)

  useEffect(() => {
    if (hasUnsavedInput) saveDraft(values)
    else deleteDraft(values.id)
  }, [hasUnsavedInput, values, saveDraft, deleteDraft])

  function changeValues(changes) {
    form.setValues(changes, { shouldDirty: true, shouldValidate: isSubmitted })
  }

  /** Moves the time by `offsetMs`, but not past the present. */
  function stepTime(offsetMs) {
    const steppedMs = (readObservedAt(values) ?? values.observedAt) + offsetMs
    changeValues(createTimeValues(Math.min(steppedMs, observer.getTimeMs())))
  }

  function closeForm() {
    deleteDraft(values.id)
    guard.closeScreenOnce(navigation.goBack)
  }

  return {
    control: form.control,
    values,
    errors,
    isSaved: initial.isSaved,
    isDraft: initial.isDraft,
    changeValues,
    stepTime,
    saveObservation: form.handleSubmit((observation) => {
      stores.observations.getState().saveObservation(observation)
      closeForm()
    }),
    deleteObservation() {
      stores.observations.getState().deleteObservation(values.id)
      closeForm()
    },
    discardDialogProps: {
      ...guard.dialogProps,
      onDiscard() {
        deleteDraft(values.id)
        guard.dialogProps.onDiscard()
      },
    },
  }
}
