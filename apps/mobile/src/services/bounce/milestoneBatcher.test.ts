import { advanceTime, flushPromises } from '../testing/applicationFixture'
import { createBounceFixture, createJob, createRound } from '../testing/bounceFixture'

describe('when a stalled socket delivers its backlog', () => {
  async function deliverBacklog(states) {
    const fixture = await createBounceFixture()
    await fixture.reportStates(createRound(1))
    for (const state of states) {
      fixture.host.setBounceState(state)
      await advanceTime(5)
    }
    return fixture
  }

  it('combines its rounds', async () => {
    const { getNotificationTitles } = await deliverBacklog([2, 3, 4].map(createRound))

    await advanceTime(1_000)

    expect(getNotificationTitles()).toEqual(['Real run started', 'Rounds 1–3 of 4 finished'])
  })

  it('announces the end at once, after the rounds', async () => {
    const states = [...[2, 3, 4].map(createRound), createJob('completed')]

    const { getNotificationTitles } = await deliverBacklog(states)

    expect(getNotificationTitles().slice(1)).toEqual([
      'Rounds 1–4 of 4 finished',
      'Bounce complete',
    ])
  })

  it('leaves no timer when the host is forgotten meanwhile', async () => {
    const { getState } = await deliverBacklog([createRound(2)])

    getState('hosts').forgetAllHosts()
    await flushPromises()

    expect(jest.getTimerCount()).toBe(0)
  })
})
