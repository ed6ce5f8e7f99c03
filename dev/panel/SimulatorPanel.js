import PanelButton from './controls/PanelButton'
import EyepieceView from './EyepieceView'
import FinderView from './FinderView'
import PushPad from './PushPad'
import { SECTIONS } from './sections'
import SetupShortcut from './SetupShortcut'

function scrollIntoView(element) {
  element?.scrollIntoView({ block: 'nearest', behavior: 'smooth' })
}

/** The telescope's views and controls, above a list of sections of which one is open at a time. */
export default function SimulatorPanel({
  simulator,
  runtime,
  shortcuts,
  pushProps,
  openTitle,
  onOpenSection,
  onSetUp,
  onCollapse,
}) {
  return (
    <aside className='sim-panel' aria-label='Simulator'>
      <header>
        <h2>Simulated telescope</h2>
        {onCollapse && (
          <PanelButton isIconOnly icon='close' label='Hide simulator' onPress={onCollapse} />
        )}
      </header>

      <FinderView simulator={simulator} onPush={pushProps.onPush} />
      <div className='sim-tube'>
        <EyepieceView simulator={simulator} runtime={runtime} onPush={pushProps.onPush} />
        <PushPad simulator={simulator} {...pushProps} />
      </div>
      <SetupShortcut shortcuts={shortcuts} onDone={onSetUp} />

      <div>
        {SECTIONS.map(({ title, Content }) => (
          <section key={title} className='sim-section'>
            <button
              type='button'
              aria-expanded={title === openTitle}
              onClick={() => onOpenSection(title === openTitle ? null : title)}
            >
              {title}
            </button>
            {title === openTitle && (
              <div ref={scrollIntoView}>
                <Content
                  simulator={simulator}
                  services={runtime.services}
                  stores={runtime.stores}
                />
              </div>
            )}
          </section>
        ))}
      </div>
    </aside>
  )
}
