import AppText from './AppText'
import Icon from './Icon'
import Touchable from './Touchable'

/** A compact button for filters and small steps. Chips share the width of their row. */
export default function Chip({ label, icon, isActive = false, ...touchableProps }) {
  const fillClasses = isActive
    ? 'border-primaryBorder bg-primary'
    : 'border-controlBorder bg-control'

  return (
    <Touchable
      aria-label={label}
      style={{ flexGrow: 1 }}
      className={`flex-row items-center justify-center gap-1.5 rounded-xl border px-2 ${fillClasses}`}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} />}
      <AppText variant='label'>{label}</AppText>
    </Touchable>
  )
}
