export const common = {
  tabs: { Connect: 'Connect', Motion: 'Motion', Bouncer: 'Bouncer', Settings: 'Settings' },
  tabActivities: { streaming: '{{label}}, streaming', jobRunning: '{{label}}, job running' },
  axes: { pitch: 'Pitch', roll: 'Roll', yaw: 'Yaw', x: 'X', y: 'Y', z: 'Z' },
  back: 'Back',
  close: 'Close',
  dismiss: 'Dismiss',
  retry: 'Retry',
  openSystemSettings: 'Open system settings',
  sheet: {
    grabber: 'Drag handle',
    grabberHint: 'Swipe down to close',
    expanded: 'Expanded',
    collapsed: 'Collapsed',
  },
  storage: {
    readFailed: 'Your saved hosts and settings couldn’t be read. Nothing has been overwritten.',
    saveFailed: 'Your last change couldn’t be saved. Check that this device has free space.',
  },
  renderError: {
    title: 'This screen stopped working.',
    message: 'Your hosts and settings are safe, and a running bounce continues on the desktop.',
    action: 'Reload Levare',
  },
}
