import AppText from './AppText'
import BusyDots from './BusyDots'
import Icon from './Icon'
import Touchable from './Touchable'

const VARIANT_CLASSES = {
  primary: 'border-primaryBorder bg-primary',
  secondary: 'border-controlBorder bg-control',
  danger: 'border-danger bg-dangerFill',
  plain: 'border-transparent bg-transparent',
}
// A dashed outline marks the state at night, when there is no second color.
const DISABLED_CLASSES = 'border-dashed border-faint bg-dialog'

/** A button with an icon beside its label. With `isIconOnly`, `label` is only announced. */
export default function Button({
  label,
  icon,
  variant = 'secondary',
  isIconOnly = false,
  isLarge = false,
  isBusy = false,
  disabled = false,
  ...touchableProps
}) {
  const color = disabled ? 'muted' : 'foreground'
  const fillClasses = disabled ? DISABLED_CLASSES : VARIANT_CLASSES[variant]
  const paddingClasses = `${isIconOnly && !isLarge ? 'px-3' : 'px-4'} ${isLarge ? 'py-4' : 'py-2'}`

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-xl border ${fillClasses} ${paddingClasses}`}
      {...touchableProps}
    >
      {isBusy && <BusyDots />}
      {!isBusy && icon && <Icon name={icon} size={isIconOnly ? 22 : 20} color={color} />}
      {!isBusy && !isIconOnly && (
        <AppText variant='heading' color={color} className='shrink text-center'>
          {label}
        </AppText>
      )}
    </Touchable>
  )
}
