export const motion = {
  modeLabel: 'Mode',
  modes: { sensor: 'Sensor', ar: 'AR', combo: 'Combo' },
  sensorOnly: 'Sensor mode. This device has no AR.',
  start: 'Start streaming',
  stop: 'Stop streaming',
  resume: 'Resume streaming',
  useAr: 'Use AR',
  recenter: 'Recenter',
  holdToSend: 'Hold to send',
  pad: { idle: 'Hold here to send', held: 'Sending' },
  articulation: { label: 'Articulation', empty: 'No articulation yet' },
  cc: {
    number: 'CC {{cc}}',
    empty: 'CCs mapped on the desktop appear here.',
  },
  notices: {
    noHost: 'Pair with your desktop to send this motion.',
    paused: 'Streaming is paused.',
    awaitingResume: 'Connected again. Streaming stays paused until you resume it.',
    cameraDenied: 'AR and Combo need the camera to follow your hand.',
    sensor: {
      silent: 'The motion sensor has stopped reporting.',
      unavailable: 'This device has no motion sensor that Levare can use. Bouncer still works.',
    },
    ar: {
      starting: 'Starting AR. Point the camera at your desk or keyboard.',
      lost: 'Tracking lost – move slowly, add light',
      cameraUnavailable: 'Another app is using the camera.',
      sessionFailed: 'AR tracking couldn’t start.',
    },
  },
  arDisclosure: {
    title: 'AR uses a Google service',
    message:
      'AR and Combo run on Google Play Services for AR (ARCore), which is provided by Google and governed by the Google Privacy Policy. It reports usage data to Google. Sensor mode doesn’t use it.',
    confirm: 'Use AR',
    decline: 'Stay with Sensor',
  },
}
