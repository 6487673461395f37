import { getOutputStatus, getSegmentFills } from './roundProgress'

describe('getSegmentFills', () => {
  it('fills the finished rounds, and the current one in part', () => {
    expect(getSegmentFills({ roundIndex: 3, roundCount: 4, percent: 65 })).toEqual([
      1,
      1,
      expect.closeTo(0.6),
      0,
    ])
  })

  it('has a segment for each of twelve rounds', () => {
    expect(getSegmentFills({ roundIndex: 1, roundCount: 12, percent: 0 })).toHaveLength(12)
  })

  it('is continuous above twelve rounds', () => {
    expect(getSegmentFills({ roundIndex: 7, roundCount: 13, percent: 50 })).toEqual([0.5])
  })
})

describe('getOutputStatus', () => {
  it.each([
    ['preflightRunning', ['pending', 'pending', 'pending']],
    ['runRunning', ['pass', 'running', 'pending']],
    ['completed', ['pass', 'pass', 'pass']],
    ['cancelled', ['pass', 'skipped', 'skipped']],
    ['error', ['pass', 'fail', 'skipped']],
  ])('in round 2 of 3 and the phase %s gives %j', (phase, expectedStatuses) => {
    const statuses = [1, 2, 3].map((round) => getOutputStatus({ phase, roundIndex: 2 }, round))

    expect(statuses).toEqual(expectedStatuses)
  })
})
