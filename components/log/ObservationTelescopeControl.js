import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from '../AppText'
import SegmentedControl from '../SegmentedControl'

/** Chooses among `telescopes`. The entry's own `telescope` stays on offer even if it was deleted. */
export default function ObservationTelescopeControl({ telescope, telescopes, onChange }) {
  const { t } = useTranslation()
  const [initialTelescope] = useState(telescope)
  const choices = telescopes.some(({ id }) => id === initialTelescope.id)
    ? telescopes
    : [...telescopes, initialTelescope]

  return (
    <View className='gap-1'>
      <AppText variant='label'>{t('log.telescope')}</AppText>
      <SegmentedControl
        label={t('log.telescope')}
        options={choices.map(({ id, name }) => ({
          value: id,
          label: name ?? t('log.noTelescope'),
        }))}
        value={telescope.id}
        onChange={(chosenId) => onChange(choices.find(({ id }) => id === chosenId))}
      />
    </View>
  )
}
