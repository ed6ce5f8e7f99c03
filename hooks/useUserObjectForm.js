import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { createUserObjectFormSchema, createUserObjectValues } from '../sky/userObjectForm'
import { useDiscardGuard } from './useDiscardGuard'
import { useOpenScreen } from './useOpenScreen'
import { usePremiumFeature } from './usePremiumFeature'
import { useRuntime } from './useRuntime'

const FREE_USER_OBJECT_COUNT = 3

/**
 * The form that edits the user object `userObjectId`, or else adds one, starting from `name`.
 * `isLocked` means that adding another needs Premium.
 */
export function useUserObjectForm({ userObjectId, name }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openScreen = useOpenScreen()
  const { stores } = useRuntime()
  const hasNoLimit = usePremiumFeature('unlimitedUserObjects')
  // A snapshot, so that saving the last free target does not lock the form as it closes.
  const [{ userObjects, addUserObject, updateUserObject, deleteUserObject }] = useState(
    stores.userObjects.getState
  )
  const savedUserObject = userObjects.find(({ id }) => id === userObjectId)
  const form = useForm({
    defaultValues: createUserObjectValues(savedUserObject ?? { kind: 'custom', name }),
    resolver: zodResolver(createUserObjectFormSchema(t)),
  })
  const values = useWatch({ control: form.control })
  const guard = useDiscardGuard(form.formState.isDirty)

  function storeFields(fields) {
    if (savedUserObject) {
      updateUserObject(savedUserObject.id, fields)
      navigation.goBack()
    } else {
      openScreen('Catalog', { addedTargetId: addUserObject(fields).id })
    }
  }

  return {
    control: form.control,
    values,
    savedUserObject,
    isLocked: !savedUserObject && !hasNoLimit && userObjects.length >= FREE_USER_OBJECT_COUNT,
    discardDialogProps: guard.dialogProps,
    saveTarget: form.handleSubmit((fields) => guard.closeScreenOnce(() => storeFields(fields))),
    changeKind(kind) {
      // A failed Save of the other kind must not mark this kind's empty fields.
      form.reset({ ...form.getValues(), kind }, { keepDefaultValues: true })
    },
    fillComet(comet) {
      // A slow lookup can finish after the user has switched to a fixed position.
      if (form.getValues('kind') !== 'comet') return
      const cometValues = createUserObjectValues({ kind: 'comet', ...comet })
      form.setValues(cometValues, { shouldDirty: true, shouldValidate: true })
    },
    deleteTarget() {
      stores.favorites.getState().removeFavorite(savedUserObject.id)
      deleteUserObject(savedUserObject.id)
      guard.closeScreenOnce(navigation.popToTop)
    },
  }
}
