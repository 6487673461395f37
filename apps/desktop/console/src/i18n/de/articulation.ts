import type * as english from '../en/articulation'

export const articulation: typeof english.articulation = {
  title: 'Artikulation',
  subtitle: 'Dein Handy zeigt die aktuelle Spieltechnik.',
  emptyTitle: 'Noch keine Sets.',
  emptyDescription: 'Lege für jedes Instrument ein Set an und bringe ihm deine Keyswitches bei.',
  addSet: 'Set hinzufügen',
  newSet: 'Neues Set',
  setName: 'Name des Sets',
  deleteSet: 'Set löschen',
  deleteMessage:
    'Alle Spieltechniken darin werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
  technique: 'Spieltechnik',
  addTechnique: 'Spieltechnik hinzufügen',
  newTechnique: 'Neue Spieltechnik',
  deleteTechnique: 'Spieltechnik löschen',
  noTechnique: 'Noch keine Spieltechnik',
  noTechniques: 'Dieses Set ist leer. Bearbeite es, um Spieltechniken hinzuzufügen.',
  trigger: 'Auslöser',
  triggers: 'Auslöser',
  kinds: { note: 'Keyswitch', programChange: 'Program Change', cc: 'CC-Wert' },
  triggerSummaries: { programChange: 'Programm {{number}}', cc: 'CC {{number}} = {{value}}' },
  note: 'Note',
  program: 'Programm (0–127)',
  value: 'Wert',
  duplicateTrigger: '„{{name}}“ hat schon diesen Auslöser. Wähle einen anderen.',
  learn: 'Anlernen',
  learnTitle: '„{{name}}“ anlernen',
  learnInstruction:
    'Spiele den Keyswitch oder sende den Program Change oder CC. Das Set übernimmt dessen MIDI-Kanal.',
  listening: 'Warte auf MIDI …',
  noInput: 'Es ist kein MIDI-Eingang geöffnet. Wähle zuerst unter „Auslöser“ einen aus.',
  channelHint:
    'Gib jedem Set den MIDI-Kanal seiner Spur. Mit der ersten Note auf einer anderen Spur wechselt dann das Set.',
}
