import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  createLocationFormSchema,
  getLocationFormValues,
  LENGTH_UNITS,
} from '../utils/locationForm'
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

  function saveLocation(onSaved) {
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
    saveLocation,
  }
}
