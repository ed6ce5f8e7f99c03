import { memo } from 'react'
import Svg, { Path } from 'react-native-svg'

function getCirclePath(x, y, radius) {
  const arc = `a${radius} ${radius} 0 1 0`
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`
}

function getDotRingPath(ringRadius, dotCount, dotRadius) {
  return Array.from({ length: dotCount }, (_, index) => {
    const angle = (2 * Math.PI * (index + 0.5)) / dotCount
    return getCirclePath(
      12 + ringRadius * Math.cos(angle),
      12 + ringRadius * Math.sin(angle),
      dotRadius
    )
  }).join('')
}

const OPEN_CLUSTER_STARS = [
  [5, 7.5, 1.5],
  [12.5, 4, 1.1],
  [19, 8, 1.9],
  [11, 12, 2.1],
  [4.5, 16.5, 1.1],
  [18.5, 16, 1.2],
  [11.5, 20, 1.6],
]

// A glyph is at most one stroked and one filled path on a 24 grid, which keeps list rows light.
const GLYPHS = {
  galaxy: {
    stroked: 'M8.5 13.5C6 9 12 3.5 19.5 5.5M15.5 10.5C18 15 12 20.5 4.5 18.5',
    filled: getCirclePath(12, 12, 2),
  },
  nebula: {
    stroked:
      'M7 19a4.5 4.5 0 0 1-2-8.5A5.5 5.5 0 0 1 14.5 6a4.5 4.5 0 0 1 5.5 6 4.3 4.3 0 0 1-5.5 6.3A5.5 5.5 0 0 1 7 19z',
    filled: getCirclePath(10, 11.5, 1.2) + getCirclePath(14.5, 13.5, 0.9),
  },
  openCluster: { filled: OPEN_CLUSTER_STARS.map((star) => getCirclePath(...star)).join('') },
  globularCluster: {
    filled: getCirclePath(12, 12, 2.8) + getDotRingPath(5.8, 8, 1.2) + getDotRingPath(9.5, 12, 0.8),
  },
  planetaryNebula: {
    stroked: `${getCirclePath(12, 12, 6)}M12 2v4M12 18v4M2 12h4M18 12h4`,
    filled: getCirclePath(12, 12, 1.5),
  },
  star: { filled: 'M12 2q1 9 10 10-9 1-10 10-1-9-10-10 9-1 10-10z' },
  doubleStar: {
    filled:
      'M9 7q.8 6.7 7.5 7.5Q9.8 15.3 9 22q-.8-6.7-7.5-7.5Q8.2 13.7 9 7zM17.5 2q.5 4.5 5 5-4.5.5-5 5-.5-4.5-5-5 4.5-.5 5-5z',
  },
  planet: {
    stroked: `${getCirclePath(12, 12, 6.5)}M5.7 13.6c-2.9 2.2-4.3 4.1-3.7 4.9.9 1.3 6.1-.6 11.6-4.1S22.9 6.8 22 5.5c-.5-.8-2.8-.3-6 1.4`,
  },
  moon: { stroked: 'M9.5 3.5a9 9 0 1 0 11 11 8.5 8.5 0 0 1-11-11z' },
  comet: { stroked: 'M8 10.5 13.5 4M12 12l9-9M13.5 16l6.5-5.5', filled: getCirclePath(7, 17, 4) },
  custom: { stroked: 'M12 2.5 21.5 12 12 21.5 2.5 12z', filled: getCirclePath(12, 12, 1.8) },
}

/** The symbol of a target `type`. */
function TargetGlyphSVG({ type, size, color }) {
  const { stroked, filled } = GLYPHS[type]

  return (
    <Svg width={size} height={size} viewBox='0 0 24 24'>
      {stroked && (
        <Path
          d={stroked}
          fill='none'
          stroke={color}
          strokeWidth={1.5}
          strokeLinecap='round'
          strokeLinejoin='round'
        />
      )}
      {filled && <Path d={filled} fill={color} />}
    </Svg>
  )
}

export default memo(TargetGlyphSVG)
