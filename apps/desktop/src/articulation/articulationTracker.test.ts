import { createArticulationTracker } from './articulationTracker'
import { horns, violins } from './testing/orchestraSets'

let tracker

beforeEach(() => {
  tracker = createArticulationTracker([violins, horns])
})

it('has no articulation without sets', () => {
  tracker.replaceSets([])

  expect(tracker.getArticulation()).toEqual({ articulationSet: '', technique: '' })
})

it.each([
  ['keyswitch', [0x90, 26, 100], 'Violins I', 'Spiccato'],
  ['program change', [0xc1, 3], 'Horns', 'Open'],
  ['CC value', [0xb1, 32, 7], 'Horns', 'Stopped'],
])('selects the technique of a %s', (_name, message, articulationSet, technique) => {
  tracker.handleMidiMessage(message)

  expect(tracker.getArticulation()).toEqual({ articulationSet, technique })
})

it.each([
  ['a note-off', [0x80, 26, 64]],
  ['a note-on with velocity 0', [0x90, 26, 0]],
  ['a keyswitch on a channel without a set', [0x95, 26, 100]],
  ['another value of a trigger CC', [0xb1, 32, 8]],
  ['a played note on the current channel', [0x90, 72, 100]],
  ['a clock message', [0xf8]],
])('reports no change for %s', (_name, message) => {
  const listener = jest.fn()
  tracker.subscribe(listener)

  tracker.handleMidiMessage(message)

  expect(listener).not.toHaveBeenCalled()
})

it('changes the set on any note of its channel', () => {
  tracker.handleMidiMessage([0x91, 60, 100])

  expect(tracker.getArticulation().articulationSet).toBe('Horns')
})

it('restores the last technique of a set when its track is played again', () => {
  tracker.selectArticulation('violins', 'Tremolo')
  tracker.selectArticulation('horns', 'Open')

  tracker.handleMidiMessage([0x90, 72, 100])

  expect(tracker.getArticulation().technique).toBe('Tremolo')
})

it('keeps the selected one of two sets on the same channel', () => {
  tracker.replaceSets([violins, { ...violins, id: 'violas', name: 'Violas' }])
  tracker.selectArticulation('violas')

  tracker.handleMidiMessage([0x90, 24, 100])

  expect(tracker.getArticulation()).toEqual({ articulationSet: 'Violas', technique: 'Legato' })
})

it('reports a change when the current set is renamed', () => {
  const listener = jest.fn()
  tracker.subscribe(listener)

  tracker.replaceSets([{ ...violins, name: 'Violins II' }])

  expect(listener).toHaveBeenCalledTimes(1)
})

it('learns a trigger on a channel without a set', async () => {
  const learnedEvent = tracker.waitForTrigger()

  tracker.handleMidiMessage([0x9f, 12, 1])

  expect(await learnedEvent).toEqual({ channel: 16, trigger: { kind: 'note', number: 12 } })
})

it('learns the program change that follows a bank select', async () => {
  const learnedEvent = tracker.waitForTrigger()

  tracker.handleMidiMessage([0xb0, 0, 1])
  tracker.handleMidiMessage([0xb0, 32, 0])
  tracker.handleMidiMessage([0xc0, 5])

  expect((await learnedEvent).trigger).toEqual({ kind: 'programChange', number: 5 })
})

it('learns the keyswitch that follows a high-resolution velocity prefix', async () => {
  const learnedEvent = tracker.waitForTrigger()

  tracker.handleMidiMessage([0xb0, 88, 17])
  tracker.handleMidiMessage([0x90, 24, 100])

  expect((await learnedEvent).trigger).toEqual({ kind: 'note', number: 24 })
})
