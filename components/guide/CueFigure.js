import { useCueSizes } from './useCueSizes'
import AppText from '../AppText'

/** How far to push. It is separate from CuePlate because it changes 20 times a second. */
export default function CueFigure({ angleText }) {
  const { figureStyle } = useCueSizes()

  return (
    <AppText
      variant='readout'
      color={angleText ? 'foreground' : 'muted'}
      numberOfLines={1}
      adjustsFontSizeToFit
      allowFontScaling={false}
      style={figureStyle}
    >
      {angleText ?? '–'}
    </AppText>
  )
}
