import fc from 'fast-check'
import { CURVES } from './mapping'
import { createCcMapping } from './testing/mapperFixture'
import { computeInput, computeLevel } from './transferFunction'

describe('computeInput', () => {
  const source = [
    { axis: 'pitch', weight: 0.5 },
    { axis: 'y', weight: -2 },
  ]

  it('sums the weighted axes', () => {
    expect(computeInput(createCcMapping({ source }), { pitch: 0.8, y: 0.1 }, {})).toBeCloseTo(0.2)
  })

  it('counts an absent axis as 0', () => {
    expect(computeInput(createCcMapping({ source }), { pitch: 0.8 }, {})).toBeCloseTo(0.4)
  })

  it('reverses only the hinted axis of a combination', () => {
    const input = computeInput(createCcMapping({ source }), { pitch: 0.8, y: 0.1 }, { pitch: true })

    expect(input).toBeCloseTo(-0.6)
  })

  it('keeps a hinted axis inside a calibrated range', () => {
    const mapping = createCcMapping({ inputRange: { min: 0.2, max: 0.6 } })

    expect(computeInput(mapping, { pitch: 0.3 }, { pitch: true })).toBeCloseTo(0.5)
  })

  it('cancels the hint with isInverted', () => {
    const mapping = createCcMapping({ inputRange: { min: 0.2, max: 0.6 }, isInverted: true })

    const input = computeInput(mapping, { pitch: 0.3 }, { pitch: true })

    expect(computeLevel(mapping, input)).toBeCloseTo(0.25)
  })
})

describe('computeLevel', () => {
  it.each([
    ['scales the input range', { inputRange: { min: 0, max: 0.4 } }, 0.1, 0.25],
    ['clamps below the input range', {}, -3, 0],
    ['clamps above the input range', {}, 3, 1],
    ['scales to the output range', { outputRange: { min: 0.2, max: 0.6 } }, 0.5, 0.5],
    ['inverts', { isInverted: true }, 0.5, 0.25],
    ['starts slowly on the exponential curve', { curve: 'exponential' }, 0, 0.25],
    ['starts quickly on the logarithmic curve', { curve: 'logarithmic' }, 0, 0.75],
    ['flattens both ends on the S curve', { curve: 'sCurve' }, 0.5, 0.84375],
    ['stays at the center inside the dead zone', { deadZone: 0.5 }, 0.49, 0.5],
    ['leaves the dead zone without a step', { deadZone: 0.5 }, 0.501, 0.501],
    ['reaches full scale with a dead zone', { deadZone: 0.5 }, 1, 1],
  ])('%s', (_name, fields, input, expectedLevel) => {
    expect(computeLevel(createCcMapping(fields), input)).toBeCloseTo(expectedLevel, 6)
  })

  it('gives a level in 0…1 for any input, NaN included', () => {
    const fieldsArbitrary = fc.record({
      curve: fc.constantFrom(...CURVES),
      deadZone: fc.double({ min: 0, max: 0.9, noNaN: true }),
      isInverted: fc.boolean(),
    })

    const property = fc.property(fieldsArbitrary, fc.double(), (fields, input) => {
      const level = computeLevel(createCcMapping(fields), input)
      return level >= 0 && level <= 1
    })

    fc.assert(property, { seed: 1, numRuns: 1_000, examples: [[{}, NaN]] })
  })
})
