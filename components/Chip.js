import AppText from './AppText'
import Icon from './Icon'
import { getChoiceClasses } from './getChoiceClasses'
import Touchable from './Touchable'

/** A compact button for filters and small steps. Chips share the width of their row. */
export default function Chip({ label, icon, isActive = false, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      style={{ flexGrow: 1 }}
      className={`flex-row items-center justify-center gap-1.5 px-1.5 ${getChoiceClasses(isActive)}`}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} />}
      <AppText variant='label'>{label}</AppText>
    </Touchable>
  )
}
