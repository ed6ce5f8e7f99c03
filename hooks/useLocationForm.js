import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  createLocationFormSchema,
  getLocationFormValues,
  LENGTH_UNITS,
} from '../utils/locationForm'
import { splitCoordinatePair } from '../utils/splitCoordinatePair'
import { useSettings } from './useSettings'
import { useSite } from './useSite'

/** The form for a typed location. `saveLocation(onSaved)` stores the input if it is valid. */
export function useLocationForm() {
  const { t } = useTranslation()
  const site = useSite()
  const { settings, updateSettings } = useSettings()
  const form = useForm({
    resolver: zodResolver(createLocationFormSchema(t, settings.lengthUnit)),
    defaultValues: getLocationFormValues(site, settings.lengthUnit),
  })

  /** Fills both fields if `text` holds a latitude and a longitude. */
  function applyCoordinatePair(text) {
    for (const [name, value] of Object.entries(splitCoordinatePair(text) ?? {})) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true })
    }
  }

  function saveLocation(onSaved) {
    const { latitude, longitude } = form.getValues()
    if (!latitude || !longitude) applyCoordinatePair(latitude || longitude)

    const submitForm = form.handleSubmit((typedSite) => {
      updateSettings({ ...typedSite, locationSource: 'manual' })
      onSaved()
    })
    return submitForm()
  }

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    elevationUnit: LENGTH_UNITS[settings.lengthUnit].unit,
    applyCoordinatePair,
    saveLocation,
  }
}
