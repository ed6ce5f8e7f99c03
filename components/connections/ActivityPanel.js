import { useTranslation } from 'react-i18next'
import AppText from '../AppText'
import IconRow from '../IconRow'
import Panel from '../Panel'
import { formatAge } from './formatAge'

/** The connected clients and the last command that any of them sent. */
export default function ActivityPanel({ clients, lastCommand }) {
  const { t } = useTranslation()
  const getServerLabel = (serverName) => t(`connections.servers.${serverName}.name`)
  const hasClients = clients.length > 0
  const clientLines = clients.map(({ address, serverName }) =>
    t('connections.clients.entry', { address, server: getServerLabel(serverName) })
  )
  const commandSource =
    lastCommand &&
    t('connections.lastCommand.source', {
      server: getServerLabel(lastCommand.serverName),
      age: formatAge(t, lastCommand.ageMs),
    })

  return (
    <Panel className='gap-3'>
      <IconRow
        icon='laptop-outline'
        tone={hasClients ? 'accent' : 'neutral'}
        title={t('connections.clients.connected', { count: clients.length })}
        detail={hasClients ? clientLines.join('\n') : t('connections.clients.limit')}
      />
      <IconRow
        icon='terminal-outline'
        tone='neutral'
        title={t('connections.lastCommand.title')}
        detail={commandSource ?? t('connections.lastCommand.none')}
      >
        {lastCommand && <AppText numberOfLines={1}>{lastCommand.text}</AppText>}
      </IconRow>
    </Panel>
  )
}
