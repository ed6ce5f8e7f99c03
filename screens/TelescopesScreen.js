import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from '../components/AppText'
import Button from '../components/Button'
import ConfirmDialog from '../components/ConfirmDialog'
import EmptyState from '../components/EmptyState'
import MountingNote from '../components/MountingNote'
import Notice from '../components/Notice'
import Page from '../components/Page'
import Panel from '../components/Panel'
import ScrollArea from '../components/ScrollArea'
import TelescopePanel from '../components/telescopes/TelescopePanel'
import { selectAlignment } from '../guidance/selectAlignment'
import { useActiveTelescope } from '../hooks/useActiveTelescope'
import { useAppStore } from '../hooks/useAppStore'
import { useOpenScreen } from '../hooks/useOpenScreen'
import { useTimeMs } from '../hooks/useTimeMs'
import { useViewport } from '../theme/useViewport'
import { MS_PER_MINUTE } from '../utils/units'

/** The telescope profiles, of which one is active, and how to mount the phone. */
export default function TelescopesScreen() {
  const { t } = useTranslation()
  const { isLandscape } = useViewport()
  const openScreen = useOpenScreen()
  const timeMs = useTimeMs(MS_PER_MINUTE)
  const activeTelescope = useActiveTelescope()
  const { telescopes, alignments, activateTelescope, deleteTelescope } = useAppStore(
    'telescopes',
    (state) => state
  )
  const [telescopeToDelete, setTelescopeToDelete] = useState(null)

  function confirmDeletion() {
    deleteTelescope(telescopeToDelete.id)
    setTelescopeToDelete(null)
  }

  const addButtonProps = {
    label: t('telescopes.add'),
    icon: 'add',
    onPress: () => openScreen('TelescopeForm'),
  }
  const columnClasses = isLandscape ? 'flex-1 gap-3' : 'gap-3'

  if (telescopes.length === 0) {
    return (
      <Page>
        <EmptyState
          icon='telescope-outline'
          title={t('telescopes.emptyTitle')}
          message={t('telescopes.emptyMessage')}
        >
          <Button {...addButtonProps} variant='primary' isLarge />
        </EmptyState>
      </Page>
    )
  }

  return (
    <Page>
      <ScrollArea className={`gap-3 p-3 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
        {/* Profiles, newest first so that one just added is in view */}
        <View className={columnClasses}>
          {!activeTelescope && <Notice message={t('telescopes.noneActive')} />}
          {[...telescopes].reverse().map((telescope) => (
            <TelescopePanel
              key={telescope.id}
              telescope={telescope}
              isActive={telescope.id === activeTelescope?.id}
              alignmentSelection={selectAlignment(alignments, telescope.id, timeMs)}
              onAlign={() => openScreen('Align')}
              onActivate={() => activateTelescope(telescope.id)}
              onEdit={() => openScreen('TelescopeForm', { telescopeId: telescope.id })}
              onDelete={() => setTelescopeToDelete(telescope)}
            />
          ))}
          <Button {...addButtonProps} />
        </View>

        {/* Mounting note */}
        <View className={columnClasses}>
          <Panel className='gap-2'>
            <AppText role='heading' variant='heading'>
              {t('align.mounting.title')}
            </AppText>
            <MountingNote />
          </Panel>
        </View>
      </ScrollArea>

      {telescopeToDelete && (
        <ConfirmDialog
          title={t('telescopes.deleteTitle', { name: telescopeToDelete.name })}
          message={t(
            telescopeToDelete.id === activeTelescope?.id
              ? 'telescopes.deleteActiveMessage'
              : 'telescopes.deleteMessage'
          )}
          confirmLabel={t('general.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setTelescopeToDelete(null)}
        />
      )}
    </Page>
  )
}
