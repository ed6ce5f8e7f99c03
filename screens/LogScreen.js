import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import BusyDots from '../components/BusyDots'
import Button from '../components/Button'
import EmptyState from '../components/EmptyState'
import Notice from '../components/Notice'
import ObservationList from '../components/log/ObservationList'
import Page from '../components/Page'
import { useAppStore } from '../hooks/useAppStore'
import { useObservations } from '../hooks/useObservations'
import { useOpenScreen } from '../hooks/useOpenScreen'
import { useRuntime } from '../hooks/useRuntime'

/** The user's observations, newest first, below any draft that a restart interrupted. */
export default function LogScreen() {
  const { t } = useTranslation()
  const openScreen = useOpenScreen()
  const { findTarget } = useRuntime().targets
  const { observations, loadStatus, loadObservations } = useObservations()
  const draft = useAppStore('observationDrafts', ({ drafts: [first] }) =>
    first ? { id: first.id, targetName: first.targetName } : null
  )
  const openObservation = useCallback(
    (observationId) => openScreen('ObservationForm', { observationId }),
    [openScreen]
  )

  const isLoaded = loadStatus === 'loaded'
  const isEmpty = isLoaded && observations.length === 0
  const addButton = (
    <Button
      label={t('log.add')}
      icon='add'
      variant='primary'
      isLarge={isEmpty}
      onPress={() => openScreen('ObservationForm')}
    />
  )

  return (
    <Page title={t('navigation.log')} headerActions={!isEmpty && addButton}>
      {draft && (
        <View className='px-3 pt-3'>
          <Notice
            message={t(draft.targetName ? 'log.draft' : 'log.draftWithoutTarget', draft)}
            action={{ label: t('log.continueDraft'), onPress: () => openObservation(draft.id) }}
          />
        </View>
      )}
      {loadStatus === 'loading' && (
        <View className='flex-1 items-center justify-center'>
          <BusyDots />
        </View>
      )}
      {loadStatus === 'failed' && (
        <EmptyState
          icon='alert-circle-outline'
          title={t('log.loadFailedTitle')}
          message={t('log.loadFailedMessage')}
        >
          <Button label={t('general.retry')} onPress={loadObservations} />
        </EmptyState>
      )}
      {isEmpty && (
        <EmptyState icon='book-outline' title={t('log.emptyTitle')} message={t('log.emptyMessage')}>
          {addButton}
        </EmptyState>
      )}
      {isLoaded && !isEmpty && (
        <ObservationList
          observations={observations}
          findTarget={findTarget}
          onOpen={openObservation}
        />
      )}
    </Page>
  )
}
