export default {
  appName: 'Skytiller',
  tagline: 'push-to for any telescope',
  introduction:
    'Fix your phone to the tube, pick a target and follow the arrows. No internet needed.',
  camera: 'Camera',
  cameraReason: 'Reads the stars to see where the tube points. Pictures stay on your phone.',
  cameraStatus: {
    granted: 'Allowed',
    denied: 'Not allowed. Guide will show how to turn it on.',
  },
  location: 'Location',
  locationReason: 'Tells what is above your horizon, and which way to push.',
  gpsStatus: {
    locating: 'Finding your position',
    fixed: 'Position found',
    noFix: 'No GPS fix. Type your position.',
    denied: 'Not allowed. Type your position.',
  },
  allow: 'Allow camera and location',
  continue: 'Continue',
  skip: 'Later',
}
