import { advanceTime, createConnectedFixture, flushPromises } from './applicationFixture'

export function createJob(phase, changes = {}) {
  return {
    id: 'j1',
    kind: 'mainPresets',
    phase,
    roundIndex: 0,
    roundCount: 4,
    percent: 0,
    ...changes,
  }
}

/** The real run at the start of round `roundIndex` of 4. */
export function createRound(roundIndex) {
  return createJob('runRunning', { roundIndex, percent: (roundIndex - 1) * 25 })
}

export async function createBounceFixture(deviceOverrides = {}) {
  const fixture = await createConnectedFixture(deviceOverrides)

  async function reportStates(...states) {
    for (const state of states) {
      fixture.host.setBounceState(state)
      await flushPromises()
    }
  }

  /** Leaves a second after each state, so that the states do not count as one backlog. */
  async function reportSpacedStates(...states) {
    for (const state of states) {
      fixture.host.setBounceState(state)
      await advanceTime(1_000)
    }
  }

  return {
    ...fixture,
    reportStates,
    reportSpacedStates,
    getNotificationTitles: () =>
      fixture.device.notifications.getHistory().map(({ title }) => title),
  }
}
