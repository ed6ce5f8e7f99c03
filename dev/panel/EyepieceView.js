import { useStore } from 'zustand'
import { selectActiveTelescope } from '../../stores/telescopesStore'
import { SAMPLE_EYEPIECE_FOV_ARCMIN } from '../browser/shortcuts'
import { drawEyepiece } from './drawing/drawEyepiece'
import SkyCanvas from './SkyCanvas'
import { useSkyDrag } from './useSkyDrag'

/** Where the tube truly points, through the eyepiece of the app's active telescope. */
export default function EyepieceView({ simulator, runtime, onPush }) {
  const telescope = useStore(runtime.stores.telescopes, selectActiveTelescope)
  const fovArcmin = telescope?.eyepieceFovArcmin ?? SAMPLE_EYEPIECE_FOV_ARCMIN
  const fovDeg = fovArcmin / 60
  const dragHandlers = useSkyDrag({ tube: simulator.tube, fovDeg, onPush })

  return (
    <figure className='sim-eyepiece'>
      <SkyCanvas
        aria-label='Eyepiece view'
        tube={simulator.tube}
        onDraw={(context, size) => drawEyepiece(context, size, { simulator, runtime, fovDeg })}
        {...dragHandlers}
      />
      <figcaption>Eyepiece · {Math.round(fovArcmin)}′</figcaption>
    </figure>
  )
}
