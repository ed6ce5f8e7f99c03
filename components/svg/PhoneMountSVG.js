import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

const STARS =
  'M236 16h.1M262 40h.1M206 12h.1M270 12h.1M228 52h.1M40 24h.1M74 12h.1M258 92h.1M22 62h.1'

/** A Dobsonian with a phone on its tube, the camera looking along the tube at the stars. */
export default function PhoneMountSVG({ height, colors }) {
  return (
    <Svg width='100%' height={height} viewBox='0 0 290 160' fill='none'>
      <Path d={STARS} stroke={colors.foreground} strokeWidth={3} strokeLinecap='round' />
      <G stroke={colors.muted} strokeWidth={2} strokeLinejoin='round' strokeLinecap='round'>
        {/* Tube, focuser and phone, drawn level and tilted about the altitude bearing */}
        <G transform='translate(92 112) rotate(-27)'>
          <Path d='M60 -44L128 -58L150 -22Z' fill={colors.accentTint} stroke='none' />
          <Path d='M64 -44H140' stroke={colors.accent} strokeDasharray='1 6' />
          <Path d='M112 0H168' strokeDasharray='1 6' />
          <Rect x={-48} y={-17} width={148} height={34} rx={3} fill={colors.control} />
          <Rect x={96} y={-19} width={8} height={38} rx={2} fill={colors.control} />
          <Circle cx={78} r={6} />
          <Path d='M40 -17L52 -32' />
          <Rect
            x={52}
            y={-52}
            width={7}
            height={34}
            rx={3}
            fill={colors.accent}
            stroke={colors.accent}
          />
        </G>
        {/* Rocker box */}
        <Path d='M78 112H106L116 150H68Z' fill={colors.surface} />
        <Circle cx={92} cy={112} r={11} fill={colors.surface} />
        <Path d='M58 156H126' strokeWidth={4} />
      </G>
    </Svg>
  )
}
