import { AppState } from 'react-native'
import { createAppState } from './createAppState'

function recordChanges(statuses) {
  const changes = []
  createAppState().subscribe((isForeground) => changes.push(isForeground))
  const [, handleChange] = AppState.addEventListener.mock.lastCall
  statuses.forEach((status) => handleChange(status))
  return changes
}

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in the state %s, isForeground is %s', (status, expected) => {
  AppState.currentState = status

  expect(createAppState().isForeground()).toBe(expected)
})

it('reports only the return from a permission prompt', () => {
  expect(recordChanges(['inactive', 'active'])).toEqual([true])
})

it('reports entering and leaving the background', () => {
  expect(recordChanges(['inactive', 'background', 'active'])).toEqual([false, true])
})
