export const actions = {
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  deleteTitle: 'Delete “{{name}}”?',
  done: 'Done',
  edit: 'Edit',
  save: 'Save',
}

export const fields = {
  name: 'Name',
  channel: 'Channel',
  controller: 'CC number',
  nameRequired: 'Enter a name.',
  range: 'Enter {{min}} to {{max}}.',
  integer: 'Enter a whole number.',
  below: 'Must be below {{max, number}}.',
  above: 'Must be above {{min, number}}.',
}

export const status = {
  streaming: 'Streaming',
  connected: 'Connected',
  offline: 'Offline',
  noPhone: 'No phone',
}

export const host = {
  loading: 'Connecting…',
  stoppedTitle: 'Levare Desktop has stopped.',
  stoppedDescription: 'Start it again in the terminal. This page reconnects by itself.',
  errorTitle: 'This page crashed.',
  errorDescription: 'Your settings are safe, and MIDI and bounces keep running.',
  reload: 'Reload',
}

export const notices = {
  pairingCode: 'The code is',
  requestFailed: 'Your last action was not carried out. Please try it again.',
  saveFailed:
    'Your changes work until you quit, but could not be saved ({{code}}). Check the free disk space and access to this file:',
  saveAgain: 'Save again',
  settingsUnreadable:
    'Your settings could not be read, so Levare started with the defaults and phones must pair again. The old file was kept:',
  dismiss: 'Dismiss',
  openSettings: 'Open Settings',
  midi: {
    unavailable: 'No MIDI system was found, so nothing reaches your DAW.',
    notSelected: 'Choose a MIDI output so that your DAW hears Levare.',
    missing: 'Your MIDI output is disconnected, so nothing reaches your DAW.',
    failed: 'Your MIDI output could not be opened, so nothing reaches your DAW.',
  },
}
