import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from '../AppText'
import SegmentedControl from '../SegmentedControl'

const EPOCHS = ['jnow', 'j2000']

/** LX200 has no way to state its epoch, and its clients disagree, so the user chooses. */
export default function EpochField({ value, onChange }) {
  const { t } = useTranslation()
  const label = t('connections.epoch.label')
  const options = EPOCHS.map((epoch) => ({ value: epoch, label: t(`connections.epoch.${epoch}`) }))

  return (
    <View className='flex-row items-center gap-4'>
      <AppText variant='detail' color='muted'>
        {label}
      </AppText>
      <View className='flex-1'>
        <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
      </View>
    </View>
  )
}
