import Svg, { Path } from 'react-native-svg'
import { MARK } from '../../theme/mark'

/** The Skytiller mark, `size` points square. */
export default function MarkSVG({ size, colors }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`} aria-hidden>
      <Path
        d={MARK.wheelPath}
        fill='none'
        stroke={colors.foreground}
        strokeWidth={MARK.strokeWidth}
        strokeLinecap='round'
      />
      <Path d={MARK.starPath} fill={colors.accent} />
    </Svg>
  )
}
