export type ScriptedProject = {
  name: string
  /** Track names by bus name. */
  buses: Record<string, string[]>
}

const TEMPLATE_TRACK_COUNT = 2_000

function splitNames(names: string): string[] {
  return names.split(/,\s+/)
}

export const filmCue: ScriptedProject = {
  name: '3M2_Chase',
  buses: {
    Strings: splitNames(`Violins I, Violins II, Violas, Violoncelli, Double Basses, Electric Violin,
      Solo Cello, Ensemble Spiccato, Ensemble Tremolo, Ensemble Pizzicato, Harp 1, Harp 2`),
    Brass: splitNames(`Horns 1–2, Horns 3–4, Solo Horn, Trumpet 1, Trumpets 2–3, Trumpets (muted),
      Tenor Trombones, Bass Trombone, Cimbasso, Tuba`),
    Woodwinds: splitNames(`Piccolo, Flutes, Alto Flute, Oboes, English Horn, Clarinets,
      Bass Clarinet, Bassoons, Contrabassoon, Duduk`),
    Percussion: splitNames(`Timpani, Taiko Ensemble, Gran Cassa, Snare Drum, Low Toms, Piatti,
      Tam-tam, Anvil, Glockenspiel, Marimba`),
  },
}

export const longNamesCue: ScriptedProject = {
  name: '7M14_The_Long_Way_Back_Across_The_Frozen_Harbour_Directors_Cut_Revision_12',
  buses: {
    'High Strings, Close and Tree Microphones (Overdub Session 2)': [
      'Violins I divisi a3, con sordino, sul tasto, flautando (second desk, alternate take)',
      'Violas tremolo sul ponticello with a slow transition to ordinario',
    ],
    Holzblasinstrumentengruppenzusammenmischung: [
      'Große Flöte 1 (Flatterzunge, Nahmikrofon, Doppelung eine Oktave höher)',
      'Kontrabassklarinettenmehrklangaufnahme_Raummikrofone_Take_27_bearbeitet',
      'Harp 2',
    ],
  },
}

const TEMPLATE_BUSES = splitNames(`Violins I, Violins II, Violas, Violoncelli, Double Basses,
  Solo Strings, Harps, Piccolo, Flöte, Oboes, Clarinets, Bassoons, Horns, Trumpets, Trombones, Tuba,
  Timpani, Drums, Cymbals, Mallets, Piano, Celesta, Organ, Sopranos, Altos, Tenors, Basses, Guitars,
  Synth Pads, Synth Pulses`)

const TEMPLATE_PATCHES = ['Close', 'Tree', 'Outriggers', 'Ambient', 'Gallery', 'Mix'].flatMap(
  (microphone) =>
    splitNames(`Legato, Sustain, Staccato, Staccatissimo, Marcato, Tenuto, Tremolo, Trills, Swells,
      Runs, Clusters, Effects`).map((articulation) => `${articulation} (${microphone})`),
)

export const orchestralTemplate: ScriptedProject = {
  name: 'Orchestral_Template',
  buses: Object.fromEntries(
    TEMPLATE_BUSES.map((bus, busIndex) => {
      const trackCount = Math.ceil((TEMPLATE_TRACK_COUNT - busIndex) / TEMPLATE_BUSES.length)
      return [bus, TEMPLATE_PATCHES.slice(0, trackCount).map((patch) => `${bus} ${patch}`)]
    }),
  ),
}
