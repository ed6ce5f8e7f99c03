import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SEEING_LEVELS } from '../../utils/observationSchema'
import AppText from '../AppText'
import SegmentedControl from '../SegmentedControl'

const SEEING_OPTIONS = SEEING_LEVELS.map((value) => ({ value, label: String(value) }))

/** The five levels of seeing, with the chosen one described in words. */
export default function SeeingControl({ value, onChange }) {
  const { t } = useTranslation()

  return (
    <View className='gap-1'>
      <View className='flex-row flex-wrap justify-between gap-x-3'>
        <AppText variant='label'>{t('log.seeing')}</AppText>
        <AppText variant='detail' color='muted'>
          {t(`log.seeingLevels.${value}`)}
        </AppText>
      </View>
      <SegmentedControl
        label={t('log.seeing')}
        options={SEEING_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </View>
  )
}
