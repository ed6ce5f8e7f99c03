import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from '../AppText'
import Button from '../Button'
import Panel from '../Panel'

const CLIENT_PROGRAMS = [
  { id: 'skySafari', serverName: 'lx200', epoch: 'jnow' },
  { id: 'stellariumMobile', serverName: 'lx200', epoch: 'j2000' },
  { id: 'stellarium', serverName: 'indi' },
  { id: 'kstars', serverName: 'indi' },
]

/** A button for each planetarium that has set-up steps. */
export default function ClientSetupPanel({ onSelectProgram }) {
  const { t } = useTranslation()

  return (
    <Panel className='gap-3'>
      <View>
        <AppText role='heading' variant='heading'>
          {t('connections.setup.title')}
        </AppText>
        <AppText variant='detail' color='muted'>
          {t('connections.setup.hint')}
        </AppText>
      </View>
      <View className='flex-row flex-wrap gap-2'>
        {CLIENT_PROGRAMS.map((program) => (
          <Button
            key={program.id}
            label={t(`connections.setup.${program.id}.name`)}
            onPress={() => onSelectProgram(program)}
            style={{ flexGrow: 1, flexBasis: '40%' }}
          />
        ))}
      </View>
    </Panel>
  )
}
