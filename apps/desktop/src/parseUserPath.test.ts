import { homedir } from 'node:os'
import { parseUserPath } from './parseUserPath'

it.each([
  '/Music/Cue (2).ardour',
  ' "/Music/Cue (2).ardour" ',
  "'/Music/Cue (2).ardour'",
  '/Music/Cue\\ \\(2\\).ardour',
  'file:///Music/Cue%20(2).ardour',
])('reads %p as the plain path', (text) => {
  expect(parseUserPath(text)).toBe('/Music/Cue (2).ardour')
})

it('expands a leading ~ to the home directory', () => {
  expect(parseUserPath('~/Music')).toBe(`${homedir()}/Music`)
})

it('keeps the backslashes of a Windows path', () => {
  expect(parseUserPath('"D:\\(Old)\\Cue.ardour"')).toBe('D:\\(Old)\\Cue.ardour')
})
