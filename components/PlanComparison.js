import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useViewport } from '../theme/useViewport'
import AppText from './AppText'
import Icon from './Icon'
import IconRow from './IconRow'
import Panel from './Panel'

const FEATURE_ICONS = {
  bestTonight: 'moon-outline',
  servers: 'wifi-outline',
  background: 'layers-outline',
  unlimitedUserObjects: 'infinite-outline',
}

/** The premium `features` beside what stays free. `children` follow the free list. */
export default function PlanComparison({ features, children }) {
  const { t } = useTranslation()
  const { isLandscape } = useViewport()

  return (
    <View className={`gap-3 ${isLandscape ? 'flex-row items-start' : 'flex-col'}`}>
      <Panel isSelected className={`gap-3 ${isLandscape ? 'w-3/5' : 'w-full'}`}>
        {features.map((feature) => (
          <IconRow
            key={feature}
            icon={FEATURE_ICONS[feature]}
            title={t(`premium.features.${feature}.title`)}
            detail={t(`premium.features.${feature}.description`)}
          />
        ))}
      </Panel>

      <View className={`gap-3 ${isLandscape ? 'flex-1' : 'w-full'}`}>
        <Panel className='gap-2'>
          <AppText role='heading' variant='heading'>
            {t('premium.alwaysFree')}
          </AppText>
          {t('premium.freeFeatures', { returnObjects: true }).map((freeFeature) => (
            <View key={freeFeature} className='flex-row gap-2'>
              <Icon name='checkmark' size={18} color='accent' />
              <AppText variant='detail' color='muted' className='flex-1'>
                {freeFeature}
              </AppText>
            </View>
          ))}
        </Panel>
        {children}
      </View>
    </View>
  )
}
