import Ionicons from '@expo/vector-icons/Ionicons'

export default function PanelButton({ label, icon, isIconOnly, isPrimary, disabled, onPress }) {
  return (
    <button
      type='button'
      className={isPrimary ? 'sim-button sim-primary' : 'sim-button'}
      aria-label={label}
      disabled={disabled}
      onClick={onPress}
    >
      {icon && <Ionicons name={icon} size={16} color='currentColor' aria-hidden />}
      {!isIconOnly && label}
    </button>
  )
}
