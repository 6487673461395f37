import type { Trigger } from '@levare/desktop/src/articulation/articulationSet'
import { MAX_MIDI_VALUE } from '@levare/shared/protocol'

const FIRST_KEYSWITCH: Trigger = { kind: 'note', number: 24 }
const NOTE_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B']

/** Note 60 is C3, as in most sample libraries. The number is included because DAWs disagree. */
export function formatNote(noteNumber: number): string {
  const octave = Math.floor(noteNumber / NOTE_NAMES.length) - 2
  return `${NOTE_NAMES[noteNumber % NOTE_NAMES.length]}${octave} (${noteNumber})`
}

/** Sample libraries assign consecutive notes, programs or CC values to their techniques. */
export function createNextTrigger(previous: Trigger | undefined): Trigger {
  if (!previous) return FIRST_KEYSWITCH
  return previous.kind === 'cc'
    ? { ...previous, value: Math.min(previous.value + 1, MAX_MIDI_VALUE) }
    : { ...previous, number: Math.min(previous.number + 1, MAX_MIDI_VALUE) }
}
