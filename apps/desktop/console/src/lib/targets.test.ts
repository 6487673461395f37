import { convertTarget, createUnusedTarget } from './targets'

it('gives a new mapping a controller that no other mapping uses', () => {
  const mappings = [{ target: { type: 'cc', channel: 1, controller: 16 } }]

  expect(createUnusedTarget(mappings)).toEqual({ type: 'cc', channel: 1, controller: 17 })
})

it.each([
  [11, 11],
  [74, 16],
])('converts CC %d to 14-bit CC %d', (controller, expectedController) => {
  const target = convertTarget({ type: 'cc', channel: 3, controller }, 'cc14')

  expect(target).toEqual({ type: 'cc14', channel: 3, controller: expectedController })
})
