import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from '../AppText'
import BusyDots from '../BusyDots'
import Button from '../Button'
import IconRow from '../IconRow'
import Panel from '../Panel'
import { formatAge } from './formatAge'

// The longest IPv4 address fits a 360-point screen at this size.
const ADDRESS_STYLE = { fontSize: 32, lineHeight: 40 }

const POSITION_STYLES = {
  off: { icon: 'power-outline', tone: 'neutral' },
  noCamera: { icon: 'camera-outline', tone: 'warning', needsSetup: true },
  noLocation: { icon: 'location-outline', tone: 'warning', needsSetup: true },
  notAligned: { icon: 'warning-outline', tone: 'warning', needsSetup: true },
  searching: { icon: 'search-outline', tone: 'neutral' },
  live: { icon: 'locate', tone: 'accent' },
  estimated: { icon: 'compass-outline', tone: 'warning' },
  stale: { icon: 'time-outline', tone: 'warning' },
}

/** The address to type into other apps, and whether the position that they get is fresh. */
export default function SharingPanel({ localInterfaces, position, onFinishSetup }) {
  const { t } = useTranslation()
  const { icon, tone, needsSetup } = POSITION_STYLES[position.status]
  const age = formatAge(t, position.solveAgeMs ?? 0)

  return (
    <Panel className='gap-3'>
      {/* Address */}
      {localInterfaces === null && <BusyDots />}
      {localInterfaces?.length === 0 && (
        <IconRow
          icon='cloud-offline-outline'
          tone='warning'
          title={t('connections.address.none')}
          detail={t('connections.address.noneHint')}
        />
      )}
      {localInterfaces?.map(({ address, kind }) => (
        <View key={address}>
          <AppText variant='detail' color='muted'>
            {t(`connections.address.${kind}`)}
          </AppText>
          <AppText variant='readout' style={ADDRESS_STYLE} numberOfLines={1} adjustsFontSizeToFit>
            {address}
          </AppText>
        </View>
      ))}

      <View className='h-px bg-hairline' />

      {/* Position */}
      <IconRow
        icon={icon}
        tone={tone}
        title={t(`connections.position.${position.status}.title`)}
        detail={t(`connections.position.${position.status}.detail`, { age })}
      />
      {needsSetup && (
        <Button
          label={t('connections.position.finishSetup')}
          icon='arrow-forward'
          onPress={onFinishSetup}
        />
      )}
    </Panel>
  )
}
