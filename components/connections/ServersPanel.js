import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from '../AppText'
import Panel from '../Panel'
import EpochField from './EpochField'
import ServerRow from './ServerRow'

/** The three servers, one row each, so that all their switches fit a phone in landscape. */
export default function ServersPanel({
  servers,
  lx200Epoch,
  onChangeEnabled,
  onChangePort,
  onChangeEpoch,
}) {
  const { t } = useTranslation()

  return (
    <Panel isSelected={servers.some(({ isOn }) => isOn)} className='gap-3'>
      <View className='flex-row items-baseline justify-between'>
        <AppText role='heading' variant='label' color='muted'>
          {t('connections.serversTitle')}
        </AppText>
        <AppText aria-hidden variant='label' color='muted' className='pr-6'>
          {t('connections.port')}
        </AppText>
      </View>
      {servers.map((server) => (
        <ServerRow
          key={server.name}
          server={server}
          onChangeEnabled={onChangeEnabled}
          onChangePort={onChangePort}
        >
          {server.name === 'lx200' && server.isOn && (
            <EpochField value={lx200Epoch} onChange={onChangeEpoch} />
          )}
        </ServerRow>
      ))}
    </Panel>
  )
}
