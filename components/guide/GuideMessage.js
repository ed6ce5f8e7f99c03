import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from '../AppText'
import Button from '../Button'
import Icon from '../Icon'
import ScrollArea from '../ScrollArea'

const MESSAGES = {
  noPosition: { icon: 'scan-outline', color: 'foreground' },
  targetBelowHorizon: { icon: 'trending-down-outline', color: 'foreground', needsNewTarget: true },
  targetNearSun: { icon: 'sunny', color: 'warning', needsNewTarget: true },
  tubeNearSun: { icon: 'sunny', color: 'warning' },
}

/** Replaces the chart while there is no position, or while guiding would be unsafe. */
export default function GuideMessage({ kind, onChooseTarget }) {
  const { t } = useTranslation()
  const { icon, color, needsNewTarget } = MESSAGES[kind]

  return (
    <ScrollArea className='grow items-center justify-center gap-2 px-4'>
      <View className='flex-row items-center gap-3'>
        <Icon name={icon} size={36} color={color} />
        <AppText role='alert' variant='title' color={color} className='shrink'>
          {t(`guide.messages.${kind}.title`)}
        </AppText>
      </View>
      <AppText color='muted' className='max-w-sm text-center'>
        {t(`guide.messages.${kind}.message`)}
      </AppText>
      {needsNewTarget && (
        <Button
          label={t('guide.prerequisites.target.action')}
          variant='primary'
          onPress={onChooseTarget}
        />
      )}
    </ScrollArea>
  )
}
