import Svg, { G } from 'react-native-svg'
import MoonPhaseShape from './MoonPhaseShape'

/** The Moon as the naked eye sees it, which is south up from the southern hemisphere. */
export default function MoonPhaseSVG({ phase, isSouthUp, size, colors }) {
  return (
    <Svg width={size} height={size} viewBox='-50 -50 100 100'>
      <G transform={`rotate(${isSouthUp ? 180 : 0})`}>
        <MoonPhaseShape phase={phase} radius={49} colors={colors} />
      </G>
    </Svg>
  )
}
