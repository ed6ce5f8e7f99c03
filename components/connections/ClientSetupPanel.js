import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from '../AppText'
import Button from '../Button'
import Panel from '../Panel'
import ClientSetupDialog from './ClientSetupDialog'

const CLIENT_PROGRAMS = [
  { id: 'skySafari', serverName: 'lx200', epoch: 'jnow' },
  { id: 'stellariumMobile', serverName: 'lx200', epoch: 'j2000' },
  { id: 'stellarium', serverName: 'indi' },
  { id: 'kstars', serverName: 'indi' },
]

/** Opens the set-up steps of each planetarium. Its props go to ClientSetupDialog. */
export default function ClientSetupPanel(dialogProps) {
  const { t } = useTranslation()
  const [openProgram, setOpenProgram] = useState(null)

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
            onPress={() => setOpenProgram(program)}
            style={{ flexGrow: 1, minWidth: '34%' }}
          />
        ))}
      </View>
      {openProgram && (
        <ClientSetupDialog
          program={openProgram}
          onClose={() => setOpenProgram(null)}
          {...dialogProps}
        />
      )}
    </Panel>
  )
}
