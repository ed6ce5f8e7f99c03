import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../Button'
import TargetSearchField from '../TargetSearchField'

/** The search field, with a button that clears it, and one that adds a target if `onAddTarget`. */
export default function CatalogSearchBar({ query, onChangeQuery, onAddTarget }) {
  const { t } = useTranslation()

  return (
    <View className='flex-row gap-2 pb-2'>
      <View className='flex-1'>
        <TargetSearchField
          label={t('catalog.search')}
          isLabelHidden
          value={query}
          onChangeText={onChangeQuery}
        />
      </View>
      {query !== '' && (
        <Button
          label={t('catalog.clearSearch')}
          icon='close'
          isIconOnly
          onPress={() => onChangeQuery('')}
        />
      )}
      {onAddTarget && (
        <Button
          label={t('userObjects.add')}
          icon='add'
          variant='primary'
          isIconOnly
          onPress={onAddTarget}
        />
      )}
    </View>
  )
}
