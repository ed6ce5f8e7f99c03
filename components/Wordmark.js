import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from './AppText'
import StarryMark from './StarryMark'

const TAGLINE_STYLE = { fontSize: 18, lineHeight: 24 }

/** The mark above the app's name and tagline. */
export default function Wordmark({ markSize }) {
  const { t } = useTranslation()

  return (
    <View className='grow items-center self-stretch'>
      <StarryMark size={markSize} />
      <AppText
        role='heading'
        variant='brand'
        maxFontSizeMultiplier={1}
        className='mt-3 uppercase tracking-wider'
      >
        {t('firstRun.appName')}
      </AppText>
      <AppText variant='brand' color='muted' maxFontSizeMultiplier={1.2} style={TAGLINE_STYLE}>
        {t('firstRun.tagline')}
      </AppText>
    </View>
  )
}
