export default {
  chart: 'Sky chart',
  states: {
    searching: 'Searching',
    solving: 'Solving',
    guiding: 'Guiding',
    centered: 'Centered',
    lost: 'Lost',
  },
  guidingByEstimate: 'Guiding (estimated)',
  aboutThere: 'About there (estimated)',
  lookThroughEyepiece: 'Look through the eyepiece',
  eyepieceField: '{{fovArcmin}}′ field',
  solveAge: 'Solved {{seconds}} s ago',
  oldSolveAge: 'Solved {{minutes}} min ago',
  steady: 'steady',
  moving: 'moving',
  advice: {
    searching: 'Waiting for the camera. Point the tube at open sky.',
    solving: 'Hold the tube still for a moment.',
    lost: 'Let go of the tube, with the camera facing open sky.',
    keepPushing: 'Keep following the arrows. The stars are found again when you stop.',
    confirm: 'Let go of the tube to confirm.',
  },
  hints: {
    stopToUpdate: 'Let go of the tube to update the numbers.',
    turnBaseFirst: 'Only {{distance}} to go. Turn the base first.',
    acrossMeridian: 'The target is across the meridian. Your mount may need a flip.',
  },
  axes: { altitude: 'altitude', azimuth: 'azimuth', declination: 'Dec', rightAscension: 'RA' },
  directions: {
    up: 'Up',
    down: 'Down',
    left: 'Left',
    right: 'Right',
    north: 'North',
    south: 'South',
    east: 'East',
    west: 'West',
  },
  compassPoints: {
    north: 'north',
    northeast: 'northeast',
    east: 'east',
    southeast: 'southeast',
    south: 'south',
    southwest: 'southwest',
    west: 'west',
    northwest: 'northwest',
  },
  logObservation: 'Log observation',
  loggedAt: 'Logged at {{time}}',
  refine: 'I have it centered',
  refined: 'Alignment refined on this target.',
  nightModeOn: 'Turn night mode on',
  nightModeOff: 'Turn night mode off',
  dayMode: {
    title: 'Turn night mode off?',
    message: 'The screen turns white and bright. Your eyes will need time to adapt again.',
    confirm: 'Turn off',
  },
  alignmentWarnings: {
    old: 'Aligned over 12 hours ago.',
    otherTelescope: 'Aligned on another telescope.',
    otherCamera: 'The camera has changed since you aligned.',
  },
  messages: {
    noPosition: {
      title: 'Finding the stars',
      message: 'The chart appears once they are recognized.',
    },
    targetBelowHorizon: {
      title: 'Below horizon',
      message: 'This target has set. Choose another one.',
    },
    targetNearSun: {
      title: 'Too close to the Sun',
      message: 'This target is within 30° of the Sun, which can blind you through a telescope.',
    },
    tubeNearSun: {
      title: 'Stop: the Sun is near',
      message: 'Keep your eye away from the eyepiece and turn the tube away from the Sun.',
    },
  },
  prerequisites: {
    cameraUndetermined: {
      title: 'The camera is needed',
      message:
        'Skytiller finds where the telescope points from the stars in the rear camera. Pictures stay on this phone.',
      action: 'Allow camera',
    },
    cameraDenied: {
      title: 'Camera access is off',
      message:
        'Skytiller finds where the telescope points from the stars in the rear camera. Allow the camera in your phone’s settings.',
      action: 'Open settings',
    },
    location: {
      title: 'Your location is needed',
      message:
        'Which way to push depends on where you stand. Use GPS, or type your latitude and longitude.',
      action: 'Set location',
    },
    telescope: {
      title: 'No active telescope',
      message: 'Skytiller needs to know your mount and how much sky your eyepiece shows.',
      action: 'Choose a telescope',
    },
    alignment: {
      title: 'Align first',
      message: 'Center one bright star, so that Skytiller learns how the phone sits on the tube.',
      action: 'Align',
    },
    target: {
      title: 'What shall we look at?',
      message: 'Choose a target, then push the tube the way the arrows point.',
      action: 'Choose a target',
    },
  },
}
