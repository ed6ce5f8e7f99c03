import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from '../AppText'
import Button from '../Button'
import Dialog from '../Dialog'
import Wordmark from '../Wordmark'

/** The wordmark and version, with the credits for bundled data behind a button. */
export default function AboutSettings({ version }) {
  const { t } = useTranslation()
  const [areCreditsOpen, setAreCreditsOpen] = useState(false)

  return (
    <View className='items-center gap-3 py-4'>
      <Wordmark markSize={56} />
      <AppText variant='detail' color='muted'>
        {t('settings.version', { version })}
      </AppText>
      <Button
        label={t('settings.dataCredits')}
        icon='library-outline'
        onPress={() => setAreCreditsOpen(true)}
      />

      {areCreditsOpen && (
        <Dialog
          isWide
          title={t('settings.dataCredits')}
          onClose={() => setAreCreditsOpen(false)}
          closeLabel={t('general.close')}
        >
          {t('settings.credits', { returnObjects: true }).map(({ subject, source }) => (
            <View key={subject}>
              <AppText variant='heading'>{subject}</AppText>
              <AppText variant='detail' color='muted'>
                {source}
              </AppText>
            </View>
          ))}
        </Dialog>
      )}
    </View>
  )
}
