import { useTranslation } from 'react-i18next'
import TextField from './TextField'

const MAX_QUERY_LENGTH = 60

/** A TextField for a target's name or designation, which autocorrection would only garble. */
export default function TargetSearchField(textFieldProps) {
  const { t } = useTranslation()

  return (
    <TextField
      placeholder={t('catalog.searchPlaceholder')}
      icon='search-outline'
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize='none'
      autoCorrect={false}
      shouldSelectOnFocus
      enterKeyHint='search'
      {...textFieldProps}
    />
  )
}
