import type { bouncer as english } from '../en/bouncer'

export const bouncer: typeof english = {
  noHost: {
    title: 'Bouncen aus jedem Raum.',
    message:
      'Kopple deinen Rechner, um ein Projekt zu prüfen, Stems zu exportieren und jeden Durchgang zu verfolgen.',
  },
  kindsLabel: 'Das kannst du bouncen',
  exportDirectory: {
    open: 'Exportordner am Mac öffnen',
    opened: 'Am Mac geöffnet.',
    failed: 'Der Mac konnte ihn nicht öffnen. Prüfe den Exportordner in Levare Desktop.',
  },
  requestErrors: {
    busy: 'Auf dem Mac läuft bereits ein Bounce',
    invalidPhase:
      'Der Auftrag hat sich am Mac inzwischen geändert. Prüfe ihn und versuche es erneut.',
    noReply: 'Der Mac hat nicht geantwortet. Versuche es erneut.',
    refused: 'Der Mac hat die Anfrage abgelehnt. Versuche es erneut.',
  },
  notificationsOff: 'Mitteilungen sind aus. Du erfährst also nicht, wann ein Bounce endet.',
  enableNotifications: 'Einschalten',
}
