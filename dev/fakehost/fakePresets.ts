import { createMapping, type Axis, type Preset } from '@levare/desktop/src/mapping/mapping'

/** The number of CCs that Sensor mode drives. */
export type CcCount = 0 | 3 | 16

type MappingRow = [axis: Axis, controller: number, label: string]

const SENSOR_ROWS: MappingRow[] = [
  ['pitch', 1, 'Modulation'],
  ['roll', 11, 'Expression'],
  ['yaw', 74, 'Filter'],
  ['pitch', 5, 'Portamento time'],
  ['roll', 7, 'Volume'],
  ['yaw', 16, 'Legato transition speed (all sections)'],
  ['pitch', 17, 'Release'],
  ['roll', 18, 'Tightness'],
  ['yaw', 21, 'Vibrato'],
  ['pitch', 22, 'Close microphones'],
  ['roll', 23, 'Decca tree'],
  ['yaw', 24, 'Ambient microphones'],
  ['ax', 71, 'Resonance'],
  ['ay', 73, 'Attack'],
  ['az', 76, 'Vibrato rate'],
  ['pitch', 93, 'Chorus'],
]

const AR_ROWS: MappingRow[] = [
  ['x', 10, 'Pan'],
  ['y', 2, 'Breath'],
  ['z', 91, 'Reverb'],
]

const AR_RANGE_METERS = 0.5

function createRowMapping([axis, controller, label]: MappingRow, maxInput: number) {
  return createMapping({
    id: `cc${controller}`,
    label,
    source: [{ axis, weight: 1 }],
    target: { type: 'cc', channel: 1, controller },
    inputRange: { min: -maxInput, max: maxInput },
  })
}

/** Unless `ccCount` is 0, the AR axes drive three more CCs. */
export function createFakePreset(ccCount: CcCount): Preset {
  const sensorMappings = SENSOR_ROWS.slice(0, ccCount).map((row) => createRowMapping(row, 1))
  const arMappings = AR_ROWS.map((row) => createRowMapping(row, AR_RANGE_METERS))
  return {
    id: 'fake',
    name: 'Fake host',
    mappings: ccCount === 0 ? [] : [...sensorMappings, ...arMappings],
    soloMappingId: null,
  }
}
