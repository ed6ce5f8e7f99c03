import { SLEW_DURATION_MS } from '../browser/shortcuts'
import { drawFinder, FINDER_FOV_DEG, getFinderScene } from './drawing/drawFinder'
import SkyCanvas from './SkyCanvas'
import { useSkyDrag } from './useSkyDrag'

const CLICK_RADIUS_PX = 28

/** The naked-eye sky. A drag pushes the tube, and a click on a named star centers that star. */
export default function FinderView({ simulator, onPush }) {
  function centerClickedStar({ currentTarget, nativeEvent }) {
    const size = { width: currentTarget.clientWidth, height: currentTarget.clientHeight }
    const getDistancePx = ({ x, y }) => Math.hypot(x - nativeEvent.offsetX, y - nativeEvent.offsetY)
    const [nearest] = getFinderScene(simulator, size)
      .namedSources.filter((source) => getDistancePx(source) < CLICK_RADIUS_PX)
      .sort((first, second) => getDistancePx(first) - getDistancePx(second))
    if (nearest) simulator.pointAt(nearest.name, { durationMs: SLEW_DURATION_MS })
  }

  const { tube } = simulator
  const dragHandlers = useSkyDrag({
    tube,
    fovDeg: FINDER_FOV_DEG,
    onPush,
    onClick: centerClickedStar,
  })

  return (
    <figure className='sim-finder'>
      <SkyCanvas
        aria-label='Finder view'
        tube={tube}
        onDraw={(context, size) => drawFinder(context, size, simulator)}
        {...dragHandlers}
      />
      <figcaption>Drag the sky, or click a named star to center it</figcaption>
    </figure>
  )
}
