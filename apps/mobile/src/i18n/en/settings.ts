export const settings = {
  sections: {
    motion: 'Motion',
    invert: 'Invert axes',
    general: 'General',
    hosts: 'Hosts',
    about: 'About',
  },
  sendRate: 'Send rate',
  rateOption: '{{rateHz}} Hz',
  smoothing: 'Smoothing',
  smoothingMinimum: 'Direct',
  smoothingMaximum: 'Smooth',
  invertAxis: 'Invert {{axis}}',
  invertHint: 'Levare Desktop reverses these axes in every mapping.',
  notifications: 'Notifications',
  notificationsDenied:
    'This device blocks Levare’s notifications, so you won’t hear when a bounce ends.',
  keepAwake: 'Keep screen awake',
  language: 'Language',
  locales: { system: 'System', en: 'English', de: 'Deutsch' },
  savedHostCount_zero: 'No hosts are saved on this device.',
  savedHostCount_one: '{{count}} host is saved on this device.',
  savedHostCount_other: '{{count}} hosts are saved on this device.',
  forgetAll: {
    action: 'Forget all hosts',
    title: 'Forget all hosts?',
    message:
      'Levare disconnects and removes every pairing from this device. Your settings are kept.',
    confirm: 'Forget all',
    decline: 'Keep hosts',
  },
  version: 'Version',
  privacy: 'Privacy',
  privacyStatement:
    'Levare has no account and no analytics, and no data leaves your local network. Camera images are never stored or sent.',
  privacyException:
    'One exception: on Android, AR and Combo use Google’s ARCore, which reports usage to Google. Levare asks you first.',
  licenses: 'Open-source licenses',
}
