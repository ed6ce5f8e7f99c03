import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import AppText from '../AppText'
import Icon from '../Icon'
import Touchable from '../Touchable'

const ACTION_ICONS = {
  erase: 'backspace-outline',
  hide: 'chevron-down',
  left: 'chevron-back',
  newline: 'return-down-back',
  right: 'chevron-forward',
  shift: 'arrow-up',
  system: 'globe-outline',
}

/** One key: `name` is a character or an action. Its touch area includes the gap around it. */
export default function KeypadKey({ name, columnSpan, isHighlighted, ...touchableProps }) {
  const { t } = useTranslation()
  const isCharacter = name.length === 1
  const label = isCharacter ? name : t(`input.keys.${name}`)
  const restingClasses = `border-controlBorder ${isCharacter ? 'bg-control' : 'bg-frame'}`

  return (
    <Touchable
      aria-label={label}
      style={{ flex: columnSpan }}
      className='p-0.5'
      {...touchableProps}
    >
      <View
        className={`flex-1 items-center justify-center rounded-xl border ${isHighlighted ? 'border-primaryBorder bg-primary' : restingClasses}`}
      >
        {name in ACTION_ICONS ? (
          <Icon name={ACTION_ICONS[name]} size={24} />
        ) : (
          <AppText variant={isCharacter ? 'title' : 'label'} maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  )
}
