import { useState } from 'react'
import PanelButton from './controls/PanelButton'

/** Completes the first run, adds a telescope and aligns it, in one press. */
export default function SetupShortcut({ shortcuts, onDone }) {
  const [status, setStatus] = useState('idle')

  async function runShortcut() {
    setStatus('running')
    await shortcuts.completeFirstRun()
    await shortcuts.addTelescope()
    const refusal = await shortcuts.alignTelescope()
    setStatus(refusal ? 'refused' : 'idle')
    onDone()
  }

  return (
    <>
      <PanelButton
        isPrimary
        icon='flash-outline'
        label={status === 'running' ? 'Aligning…' : 'Set up and align for me'}
        disabled={status === 'running'}
        onPress={runShortcut}
      />
      {status === 'refused' && (
        <p role='alert'>
          The camera saw too few stars. Check the time, the cloud and the lens cap.
        </p>
      )}
    </>
  )
}
