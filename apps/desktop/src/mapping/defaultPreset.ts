import { createMapping, type Preset } from './mapping'

/** Each CC has one angle and one position axis, so all three play in every mode. */
export const DEFAULT_PRESET: Preset = {
  id: 'default',
  name: 'Standard',
  soloMappingId: null,
  mappings: [
    createMapping({
      id: 'modulation',
      label: 'Modulation',
      source: [
        { axis: 'pitch', weight: 1 },
        { axis: 'y', weight: 2 },
      ],
      target: { type: 'cc', channel: 1, controller: 1 },
      // ±45° or ±25 cm
      inputRange: { min: -0.5, max: 0.5 },
    }),
    createMapping({
      id: 'expression',
      label: 'Expression',
      source: [
        { axis: 'roll', weight: 1 },
        { axis: 'x', weight: 2 },
      ],
      target: { type: 'cc', channel: 1, controller: 11 },
      // ±45° or ±25 cm
      inputRange: { min: -0.5, max: 0.5 },
    }),
    createMapping({
      id: 'filter',
      label: 'Filter',
      source: [
        { axis: 'yaw', weight: 1 },
        { axis: 'z', weight: -1.4 },
      ],
      target: { type: 'cc', channel: 1, controller: 74 },
      // ±63° or ±25 cm. The dead zone of ±31° covers the swivel of a chair.
      inputRange: { min: -0.35, max: 0.35 },
      deadZone: 0.5,
    }),
  ],
}
