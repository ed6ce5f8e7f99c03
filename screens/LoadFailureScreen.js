import { useTranslation } from 'react-i18next'
import Button from '../components/Button'
import EmptyState from '../components/EmptyState'
import Page from '../components/Page'

/** Replaces the app when storage cannot be read, so that nothing overwrites what is there. */
export default function LoadFailureScreen({ onRetry }) {
  const { t } = useTranslation()

  return (
    <Page>
      <EmptyState
        icon='file-tray-full-outline'
        title={t('storage.loadFailedTitle')}
        message={t('storage.loadFailedMessage')}
      >
        <Button
          label={t('general.retry')}
          icon='refresh'
          variant='primary'
          isLarge
          onPress={onRetry}
        />
      </EmptyState>
    </Page>
  )
}
