import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useViewport } from '../../theme/useViewport'
import { formatTime } from '../../utils/formatTime'
import { createLogRows } from '../../utils/observationNights'
import AppText from '../AppText'
import ObservationTile from './ObservationTile'
import VirtualList from '../VirtualList'

function NightHeading({ nightStartMs, count }) {
  const { t } = useTranslation()

  return (
    <View className='flex-row items-baseline justify-between gap-3 px-1 pb-2 pt-3'>
      <AppText role='heading' variant='label' className='shrink'>
        {t('log.nightOf', { date: formatTime(nightStartMs, 'weekdayDate') })}
      </AppText>
      <AppText variant='detail' color='muted'>
        {t('log.entryCount', { count })}
      </AppText>
    </View>
  )
}

/** The log's `observations` under a heading for each night, in two columns in landscape. */
export default function ObservationList({ observations, findTarget, onOpen }) {
  const columnCount = useViewport().isLandscape ? 2 : 1
  const rows = useMemo(() => createLogRows(observations, columnCount), [observations, columnCount])

  function renderRow({ item: row }) {
    if (row.kind === 'night') return <NightHeading {...row} />
    return (
      <View className='flex-row gap-2 pb-2'>
        {row.observations.map((observation) => (
          <ObservationTile
            key={observation.id}
            observation={observation}
            target={findTarget(observation.targetId)}
            onPress={onOpen}
          />
        ))}
        {row.observations.length < columnCount && <View className='flex-1' />}
      </View>
    )
  }

  return <VirtualList testID='log-list' data={rows} renderItem={renderRow} />
}
