import type { settings as english } from '../en/settings'

export const settings: typeof english = {
  sections: {
    motion: 'Motion',
    invert: 'Achsen umkehren',
    general: 'Allgemein',
    hosts: 'Hosts',
    about: 'Über Levare',
  },
  sendRate: 'Senderate',
  rateOption: '{{rateHz}} Hz',
  smoothing: 'Glättung',
  smoothingMinimum: 'Direkt',
  smoothingMaximum: 'Weich',
  invertAxis: '{{axis}} umkehren',
  invertHint: 'Levare Desktop kehrt diese Achsen in allen Mappings um.',
  notifications: 'Mitteilungen',
  notificationsDenied:
    'Dieses Gerät blockiert Mitteilungen von Levare. Du erfährst also nicht, wann ein Bounce endet.',
  keepAwake: 'Bildschirm anlassen',
  language: 'Sprache',
  locales: { system: 'System', en: 'English', de: 'Deutsch' },
  savedHostCount_zero: 'Auf diesem Gerät ist kein Host gespeichert.',
  savedHostCount_one: 'Auf diesem Gerät ist {{count}} Host gespeichert.',
  savedHostCount_other: 'Auf diesem Gerät sind {{count}} Hosts gespeichert.',
  forgetAll: {
    action: 'Alle Hosts entfernen',
    title: 'Alle Hosts entfernen?',
    message:
      'Levare trennt die Verbindung und löscht alle Kopplungen auf diesem Gerät. Deine Einstellungen bleiben erhalten.',
    confirm: 'Alle entfernen',
    decline: 'Hosts behalten',
  },
  version: 'Version',
  privacy: 'Datenschutz',
  privacyStatement:
    'Levare kommt ohne Konto und Nutzungsanalyse aus, und keine Daten verlassen dein lokales Netzwerk. Kamerabilder werden nie gespeichert oder gesendet.',
  privacyException:
    'Ausnahme unter Android: Die Modi AR und Combo nutzen Googles ARCore, das Nutzungsdaten an Google sendet. Levare fragt dich vorher.',
  licenses: 'Open-Source-Lizenzen',
}
