import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Chip from '../Chip'
import MagnitudeLimitButton from '../MagnitudeLimitButton'
import TypeFilterButton from './TypeFilterButton'

/** The type, magnitude and horizon filters. The last one needs a location (`hasSite`). */
export default function CatalogFilters({ filters, hasSite, onChange }) {
  const { t } = useTranslation()
  const { types, magLimit, isAboveHorizon } = filters

  return (
    <View className='flex-row flex-wrap gap-2 pb-2'>
      <TypeFilterButton types={types} onChange={(value) => onChange({ types: value })} />
      <MagnitudeLimitButton
        magLimit={magLimit}
        isOptional
        onChange={(value) => onChange({ magLimit: value })}
      />
      {hasSite && (
        <Chip
          role='checkbox'
          aria-checked={isAboveHorizon}
          label={t('catalog.aboveHorizon')}
          icon={isAboveHorizon ? 'checkbox' : 'square-outline'}
          isActive={isAboveHorizon}
          onPress={() => onChange({ isAboveHorizon: !isAboveHorizon })}
        />
      )}
    </View>
  )
}
