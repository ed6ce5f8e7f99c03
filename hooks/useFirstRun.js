import { useCallback, useEffect, useState } from 'react'
import { useCameraPermission } from './useCameraPermission'
import { useGps } from './useGps'
import { useSettings } from './useSettings'

/** The steps of First run. It ends by itself once the camera is allowed and the GPS has a fix. */
export function useFirstRun() {
  const camera = useCameraPermission()
  const gps = useGps()
  const { updateSettings } = useSettings()
  const [hasRequested, setHasRequested] = useState(false)
  const isReady = hasRequested && camera.permission === 'granted' && gps.status === 'fixed'

  const finishFirstRun = useCallback(
    () => updateSettings({ hasCompletedFirstRun: true }),
    [updateSettings]
  )

  useEffect(() => {
    if (isReady) finishFirstRun()
  }, [finishFirstRun, isReady])

  async function requestPermissions() {
    await camera.requestPermission()
    setHasRequested(true)
    await gps.requestFix()
  }

  return {
    cameraStatus: camera.permission,
    gpsStatus: gps.status,
    hasRequested,
    needsTypedLocation: hasRequested && ['denied', 'noFix'].includes(gps.status),
    requestPermissions,
    finishFirstRun,
  }
}
