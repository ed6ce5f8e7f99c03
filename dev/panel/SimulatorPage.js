import './controls/controls.css'
import './page.css'
import './panel.css'
import { useEffect, useState, useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import App from '../../App'
import { selectActiveTelescope } from '../../stores/telescopesStore'
import { dayPalette } from '../../theme/palettes'
import PanelButton from './controls/PanelButton'
import { changeMount } from './mountControl'
import NightModeButton from './NightModeButton'
import { createPushSmoother } from './pushSmoother'
import { PHONE_SECTION_TITLE } from './sections'
import SimulatorPanel from './SimulatorPanel'
import { useArrowKeys } from './useArrowKeys'

const MIN_WIDE_SIZE = { width: 960, height: 520 }
const DEFAULT_STEP_DEG = 1
const COLOR_VARIABLES = Object.fromEntries(
  Object.entries(dayPalette).map(([role, color]) => [`--sim-${role}`, color])
)

function subscribeToResize(listener) {
  window.addEventListener('resize', listener)
  return () => window.removeEventListener('resize', listener)
}

function isWindowWide() {
  return innerWidth >= MIN_WIDE_SIZE.width && innerHeight >= MIN_WIDE_SIZE.height
}

/** The app in a phone's frame beside the panel. In a phone-sized window the panel collapses. */
export default function SimulatorPage({ simulator, clock, shortcuts, loadRuntime }) {
  const isWide = useSyncExternalStore(subscribeToResize, isWindowWide)
  const hapticCount = useStore(simulator.outputStore, (outputs) => outputs.hapticCount)
  const [runtime, setRuntime] = useState(null)
  const [isExpanded, setIsExpanded] = useState(false)
  const [openTitle, setOpenTitle] = useState(null)
  const [isPortrait, setIsPortrait] = useState(false)
  const [stepDeg, setStepDeg] = useState(DEFAULT_STEP_DEG)
  const [pushTube] = useState(() => createPushSmoother(simulator, clock))
  // Remounting after the setup shortcut reopens the app on its home screen.
  const [appKey, setAppKey] = useState(0)

  useArrowKeys(stepDeg, pushTube)
  useEffect(() => {
    loadRuntime().then(setRuntime)
  }, [loadRuntime])

  // Guide's arrows match the arrow keys only if the tube is on the mount that the profile names.
  useEffect(() => {
    return runtime?.stores.telescopes.subscribe((state, previous) => {
      const mount = selectActiveTelescope(state)?.mount
      if (mount && mount !== selectActiveTelescope(previous)?.mount) changeMount(simulator, mount)
    })
  }, [runtime, simulator])

  // The permissions section stands in for the phone's system settings.
  useEffect(() => {
    return simulator.outputStore.subscribe((outputs, previous) => {
      if (outputs.systemSettingsOpenCount === previous.systemSettingsOpenCount) return
      setIsExpanded(true)
      setOpenTitle(PHONE_SECTION_TITLE)
    })
  }, [simulator])

  return (
    <div className={isWide ? 'sim-page sim-wide' : 'sim-page sim-compact'} style={COLOR_VARIABLES}>
      <main className='sim-stage'>
        {isWide && (
          <header>
            <h1>SKYTILLER</h1>
            {runtime && <NightModeButton runtime={runtime} />}
            <PanelButton
              icon={isPortrait ? 'phone-landscape-outline' : 'phone-portrait-outline'}
              label='Rotate phone'
              onPress={() => setIsPortrait(!isPortrait)}
            />
          </header>
        )}
        <div className={isPortrait ? 'sim-phone sim-portrait' : 'sim-phone'}>
          <App key={appKey} loadRuntime={loadRuntime} />
          {isWide && hapticCount > 0 && <div key={`haptic${hapticCount}`} className='sim-haptic' />}
        </div>
        {isWide && !isPortrait && (
          <ol className='sim-steps'>
            <li>In the app, allow access and add a telescope.</li>
            <li>On Align, click the named star in the sky at the right.</li>
            <li>Choose a target in the catalog.</li>
            <li>Follow the arrows with your arrow keys.</li>
          </ol>
        )}
      </main>

      {runtime && (isWide || isExpanded) && (
        <SimulatorPanel
          simulator={simulator}
          runtime={runtime}
          shortcuts={shortcuts}
          pushProps={{ stepDeg, onChangeStep: setStepDeg, onPush: pushTube }}
          openTitle={openTitle}
          onOpenSection={setOpenTitle}
          onSetUp={() => setAppKey(appKey + 1)}
          onCollapse={isWide ? null : () => setIsExpanded(false)}
        />
      )}
      {!isWide && !isExpanded && (
        <button
          type='button'
          className='sim-handle'
          aria-label='Show simulator'
          onClick={() => setIsExpanded(true)}
        >
          SIMULATOR
        </button>
      )}
    </div>
  )
}
