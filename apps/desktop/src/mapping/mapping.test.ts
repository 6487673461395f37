import { mappingSchema } from './mapping'
import { createCcMapping } from './testing/mapperFixture'

it('accepts the result of createMapping', () => {
  expect(mappingSchema.safeParse(createCcMapping()).success).toBe(true)
})

it.each([
  ['a channel mode controller', { controller: 120 }],
  ['a 14-bit controller without an LSB', { type: 'cc14', controller: 32 }],
  ['channel 17', { target: { type: 'pitchBend', channel: 17 } }],
  ['an empty input range', { inputRange: { min: 0.2, max: 0.2 } }],
  ['an empty source', { source: [] }],
  ['a dead zone over the whole range', { deadZone: 1 }],
])('rejects %s', (_name, fields) => {
  expect(mappingSchema.safeParse(createCcMapping(fields)).success).toBe(false)
})
