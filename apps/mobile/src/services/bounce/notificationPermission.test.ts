import { flushPromises } from '../testing/applicationFixture'
import { createBounceFixture, createJob, createRound } from '../testing/bounceFixture'

it('neither asks nor posts while notifications are off', async () => {
  const { device, reportStates, getState, getNotificationTitles } = await createBounceFixture()
  getState('preferences').updatePreferences({ notificationsEnabled: false })

  await reportStates(createRound(1), createRound(2), createJob('completed'))

  expect(device.permissions.requestedNames).toEqual([])
  expect(getNotificationTitles()).toEqual([])
})

it('asks when notifications are turned on in mid-job, before the phone is locked', async () => {
  const { device, reportStates, getState, getNotificationTitles } = await createBounceFixture()
  getState('preferences').updatePreferences({ notificationsEnabled: false })
  await reportStates(createRound(4))

  getState('preferences').updatePreferences({ notificationsEnabled: true })
  await flushPromises()
  device.appState.setForeground(false)
  await reportStates(createJob('completed'))

  expect(getNotificationTitles()).toContain('Bounce complete')
})

it('asks when it joins a running job, before the phone is locked', async () => {
  const { host, device, launch, reportStates, getNotificationTitles } = await createBounceFixture()
  host.bounceState = createRound(4)

  await launch()
  device.appState.setForeground(false)
  await reportStates(createJob('completed'))

  expect(getNotificationTitles()).toContain('Bounce complete')
})

it('asks once, and posts nothing after a refusal', async () => {
  const { device, reportStates, getNotificationTitles } = await createBounceFixture()
  device.permissions.setAnswer('notifications', 'denied')

  await reportStates(createRound(1), createRound(2), createJob('completed'))

  expect(device.permissions.requestedNames).toEqual(['notifications'])
  expect(getNotificationTitles()).toEqual([])
})
