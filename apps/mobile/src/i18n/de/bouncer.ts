import type { bouncer as english } from '../en/bouncer'

export const bouncer: typeof english = {
  noHost: {
    title: 'Bouncen aus jedem Raum.',
    message:
      'Kopple deinen Rechner, um ein Projekt zu prüfen, Stems zu exportieren und jeden Durchgang zu verfolgen.',
  },
  noOutputs: 'Nach dem Preflight stehen hier die Dateinamen.',
  runsWithoutPhone: 'Ein Bounce läuft auch ohne Verbindung weiter.',
  kindsLabel: 'Das kannst du bouncen',
  exportDirectory: {
    open: 'Exportordner am Mac öffnen',
    opened: 'Am Mac geöffnet.',
    failed: 'Levare Desktop konnte ihn nicht öffnen. Prüfe dort den Exportordner.',
  },
  requestErrors: {
    busy: 'Auf dem Mac läuft bereits ein Bounce',
    invalidPhase: 'Der Auftrag hat sich inzwischen geändert. Prüfe ihn und versuche es erneut.',
    noReply: 'Levare Desktop hat nicht geantwortet. Versuche es erneut.',
    refused: 'Levare Desktop hat die Anfrage abgelehnt. Versuche es erneut.',
  },
  notificationsOff: 'Mitteilungen sind aus. Du erfährst also nicht, wann ein Bounce endet.',
  enableNotifications: 'Einschalten',
}
