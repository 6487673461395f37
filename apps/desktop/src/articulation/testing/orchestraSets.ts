import type { ArticulationSet } from '../articulationSet'

export const violins: ArticulationSet = {
  id: 'violins',
  name: 'Violins I',
  channel: 1,
  techniques: ['Legato', 'Legato con sordino', 'Spiccato', 'Pizzicato', 'Tremolo'].map(
    (name, index) => ({ id: name, name, trigger: { kind: 'note', number: 24 + index } }),
  ),
}

export const horns: ArticulationSet = {
  id: 'horns',
  name: 'Horns',
  channel: 2,
  techniques: [
    { id: 'Open', name: 'Open', trigger: { kind: 'programChange', number: 3 } },
    { id: 'Stopped', name: 'Stopped', trigger: { kind: 'cc', number: 32, value: 7 } },
  ],
}
