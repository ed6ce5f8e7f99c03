import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useViewport } from '../../theme/useViewport'
import AppText from '../AppText'
import Icon from '../Icon'
import IconRow from '../IconRow'
import Panel from '../Panel'

const FEATURE_ICONS = {
  bestTonight: 'moon-outline',
  servers: 'wifi-outline',
  background: 'layers-outline',
  unlimitedUserObjects: 'infinite-outline',
}

/** The premium `features` beside what stays free. Each list takes two columns where they fit. */
export default function PlanComparison({ features }) {
  const { t } = useTranslation()
  const { isLandscape } = useViewport()

  return (
    <View className={`gap-3 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
      <Panel isSelected className={`flex-row flex-wrap gap-3 ${isLandscape ? 'flex-1' : 'w-full'}`}>
        {features.map((feature) => (
          <View key={feature} className='shrink grow basis-64'>
            <IconRow
              icon={FEATURE_ICONS[feature]}
              title={t(`premium.features.${feature}.title`)}
              detail={t(`premium.features.${feature}.description`)}
            />
          </View>
        ))}
      </Panel>

      <Panel className={`gap-2 ${isLandscape ? 'w-48' : 'w-full'}`}>
        <AppText role='heading' variant='heading'>
          {t('premium.alwaysFree')}
        </AppText>
        <View className='flex-row flex-wrap gap-2'>
          {t('premium.freeFeatures', { returnObjects: true }).map((freeFeature) => (
            <View key={freeFeature} className='shrink grow basis-36 flex-row items-center gap-2'>
              <Icon name='checkmark' size={18} color='accent' />
              <AppText variant='detail' color='muted' className='flex-1'>
                {freeFeature}
              </AppText>
            </View>
          ))}
        </View>
      </Panel>
    </View>
  )
}
