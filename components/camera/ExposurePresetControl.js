import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from '../AppText'
import Icon from '../Icon'
import { getChoiceClasses } from '../getChoiceClasses'
import Touchable from '../Touchable'

const PRESET_ICONS = { darkSite: 'sparkles', suburb: 'home', city: 'business', auto: 'aperture' }

/** The choice of exposure and gain preset: a captioned tile for the sky that each suits. */
export default function ExposurePresetControl({ value, columnCount = 4, onChange }) {
  const { t } = useTranslation()
  // Any basis above this leaves no room for a further tile in the row.
  const tileStyle = { flexGrow: 1, flexBasis: `${100 / (columnCount + 1)}%` }

  return (
    <View role='radiogroup' aria-label={t('camera.preset')} className='flex-row flex-wrap gap-1.5'>
      {Object.entries(PRESET_ICONS).map(([preset, icon]) => {
        const isSelected = preset === value
        const label = t(`camera.presets.${preset}`)
        return (
          <Touchable
            key={preset}
            role='radio'
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(preset)}
            style={tileStyle}
            className={`items-center gap-0.5 py-1.5 ${getChoiceClasses(isSelected)}`}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} />
            <AppText variant='caption' className='text-center font-bold'>
              {label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}
