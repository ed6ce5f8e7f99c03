export default {
  picture: 'Camera picture',
  waiting: 'Starting…',
  preset: 'Exposure and gain',
  presets: { darkSite: 'Dark site', suburb: 'Suburb', city: 'City or Moon', auto: 'Auto' },
  presetHints: {
    darkSite: 'For skies that show the Milky Way.',
    suburb: 'For skies that show whole constellations.',
    city: 'For street light, twilight or a bright Moon.',
    auto: 'The phone decides. Align again after switching to or from Auto.',
  },
  noManualControl: 'Manual exposure is not available on this phone, so it runs on Auto.',
  usePreset: 'Use {{preset}}',
  focus: 'Focus on stars',
  focusStatus: {
    running: 'Finding the sharpest stars. Keep the tube still.',
    done: 'Focused. Once is enough for this phone.',
    noStars: 'No stars to focus on. Point at clear sky and try again.',
  },
  advice: {
    tooBright: 'The picture is washed out.',
    tooDark: 'The picture is too dark.',
  },
  adviceWithoutPreset: {
    tooBright: 'The picture is washed out. Shade the lens from lights, or wait for a darker sky.',
    tooDark: 'The picture is too dark. Check that nothing covers the lens.',
  },
  blurred: 'The stars are blurred. Check the lens for dew, then focus in Exposure.',
  blurredWithoutFocus: 'The stars are blurred. Check the lens for dew.',
  interrupted: 'The camera is busy, perhaps with a call or another app. It resumes by itself.',
  fallenBack: 'Long exposure is not working, so the camera is on Auto. Check your alignment.',
}
