import { loadNotifee } from './testing/loadNotifee'

const ROUND = { id: 'round-1', groupId: 'j7', title: 'Round 1 done', body: 'Cue 3', hasSound: true }
const PRESS_DETAIL = { notification: { id: 'round-1' }, pressAction: { id: 'default' } }
const PRESS_EVENT = { type: 1, detail: PRESS_DETAIL }
const DISMISS_EVENT = { type: 0, detail: { notification: { id: 'round-1' } } }

function createFixture(platform, languageTag?) {
  const notifee = loadNotifee(platform, languageTag)
  const notifications = jest.requireActual('./createNotifications').createNotifications()
  return { ...notifee, notifications, onPress: jest.fn() }
}

describe('on iOS', () => {
  it.each([
    [true, 'default'],
    [false, undefined],
  ])('with hasSound %s, uses the sound %s', async (hasSound, expected) => {
    const { notifications, displayed } = createFixture('ios')

    await notifications.show({ ...ROUND, hasSound })

    expect(displayed.get('round-1').ios.sound).toBe(expected)
  })

  it("puts a job's notifications in one thread", async () => {
    const { notifications, displayed } = createFixture('ios')

    await notifications.show(ROUND)

    expect([...displayed.values()]).toMatchObject([{ ios: { threadId: 'j7' } }])
  })

  it('schedules a notification for the given time', async () => {
    const { notifications, nativeNotifee } = createFixture('ios')
    const fireAtMs = Date.now() + 3_600_000

    await notifications.schedule(ROUND, fireAtMs)

    expect(nativeNotifee.createTriggerNotification.mock.lastCall).toMatchObject([
      { id: 'round-1' },
      { timestamp: fireAtMs },
    ])
  })
})

describe('on Android', () => {
  it.each([
    [true, 'default'],
    [false, undefined],
  ])('with hasSound %s, posts to a channel with the sound %s', async (hasSound, expected) => {
    const { notifications, nativeNotifee, displayed } = createFixture('android')

    await notifications.show({ ...ROUND, hasSound })

    const [channel] = nativeNotifee.createChannel.mock.calls[0]
    expect(displayed.get('round-1').android.channelId).toBe(channel.id)
    expect(channel.sound).toBe(expected)
  })

  it("names the channel in the system's language", async () => {
    const { notifications, nativeNotifee } = createFixture('android', 'de')

    await notifications.show(ROUND)

    expect(nativeNotifee.createChannel.mock.calls[0]).toMatchObject([{ name: 'Bounce-Meldungen' }])
  })

  it('escapes text that notifee would parse as HTML', async () => {
    const { notifications, displayed } = createFixture('android')

    await notifications.show({ ...ROUND, body: 'Horns & <Solo>' })

    expect(displayed.get('round-1').body).toBe('Horns &amp; &lt;Solo&gt;')
  })

  it("groups a job's notifications under one summary", async () => {
    const { notifications, displayed } = createFixture('android')

    await notifications.show(ROUND)
    await notifications.show({ ...ROUND, id: 'round-2' })

    expect([...displayed.values()]).toMatchObject([
      { id: 'round-1', android: { groupId: 'j7', groupSummary: false } },
      { id: 'j7.summary', android: { groupId: 'j7', groupSummary: true } },
      { id: 'round-2', android: { groupId: 'j7', groupSummary: false } },
    ])
  })

  it('removes the summary with the last notification of its group', async () => {
    const { notifications, displayed } = createFixture('android')
    await notifications.show(ROUND)

    await notifications.cancel('round-1')

    expect(displayed.size).toBe(0)
  })

  it('keeps the summary while its group has another notification', async () => {
    const { notifications, displayed } = createFixture('android')
    await notifications.show(ROUND)
    await notifications.show({ ...ROUND, id: 'round-2' })

    await notifications.cancel('round-1')

    expect([...displayed.keys()]).toEqual(['j7.summary', 'round-2'])
  })
})

describe('subscribeToPress', () => {
  it('reports a press in the foreground', () => {
    const { notifications, emitEvent, onPress } = createFixture('ios')
    notifications.subscribeToPress(onPress)

    emitEvent(PRESS_EVENT)

    expect(onPress).toHaveBeenCalledTimes(1)
  })

  it('reports a press in the background', async () => {
    const { notifications, runHeadlessTask, onPress } = createFixture('android')
    notifications.subscribeToPress(onPress)

    await runHeadlessTask('app.notifee.notification-event', { ...PRESS_EVENT, headless: true })

    expect(onPress).toHaveBeenCalledTimes(1)
  })

  it('reports the press that launched the app on Android', async () => {
    const { notifications, nativeNotifee, onPress } = createFixture('android')
    nativeNotifee.getInitialNotification.mockResolvedValue(PRESS_DETAIL)

    notifications.subscribeToPress(onPress)
    await new Promise((resolve) => setImmediate(resolve))

    expect(onPress).toHaveBeenCalledTimes(1)
  })

  it('ignores a dismissal', () => {
    const { notifications, emitEvent, onPress } = createFixture('android')
    notifications.subscribeToPress(onPress)

    emitEvent(DISMISS_EVENT)

    expect(onPress).not.toHaveBeenCalled()
  })

  it('reports nothing after unsubscribing', () => {
    const { notifications, emitEvent, onPress } = createFixture('ios')
    const unsubscribe = notifications.subscribeToPress(onPress)

    unsubscribe()
    emitEvent(PRESS_EVENT)

    expect(onPress).not.toHaveBeenCalled()
  })
})
