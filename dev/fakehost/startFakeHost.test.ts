import { setImmediate } from 'node:timers/promises'
import { createSensorFrame } from '@levare/desktop/src/mapping/testing/frames'
import { connectTestPhone } from '@levare/desktop/src/server/testing/testPhone'
import { WebSocket } from 'ws'
import { startFakeHost } from './startFakeHost'

let host
let phone
let token

/** Runs the event loop for longer than data needs to cross the proxy on loopback. */
async function drainEventLoop() {
  for (let index = 0; index < 50; index++) await setImmediate()
}

beforeEach(async () => {
  jest.useFakeTimers()
  host = await startFakeHost({ port: 0 })
  phone = await connectTestPhone(host.port)
  const reply = await phone.sendRequest('pair', { deviceName: 'Pixel', code: '123456' })
  token = reply.token
  await phone.sendRequest('hello', { token })
})

afterEach(() => host.close())

it('maps pitch, roll and yaw to CC 1, 11 and 74', async () => {
  await phone.sendFrames(createSensorFrame({ pitch: 0, roll: 1, yaw: -1 }))

  expect(host.midiMessages).toEqual([
    [0xb0, 1, 64],
    [0xb0, 11, 127],
    [0xb0, 74, 0],
  ])
})

it('records the frames that coalescing skips', async () => {
  await phone.sendFrames(createSensorFrame(), createSensorFrame())

  expect(host.motionFrames.map(({ seq }) => seq)).toEqual([0, 1])
})

it.each([0, 3, 16])('lists %i CCs after setCcCount', async (ccCount) => {
  host.setCcCount(ccCount)
  await phone.waitForHost()

  expect(phone.getPayloads('perf').at(-1).ccValues).toHaveLength(ccCount)
})

it('sends the version given to setProtocolVersion', async () => {
  host.setProtocolVersion(2)

  await phone.sendRequest('ping', { t: 1 })

  expect(phone.messages.at(-1)).toEqual({ type: 'ping', v: 2, payload: { t: 1 } })
})

it('delivers no frame while the link is cut', async () => {
  host.cutLink()

  phone.sendMessage('motion', { ...createSensorFrame(), seq: 0, t: 0 })
  await drainEventLoop()

  expect(host.motionFrames).toEqual([])
})

it('hides a close from the phone while the link is cut', async () => {
  host.cutLink()

  await host.restart()
  await drainEventLoop()

  expect(phone.socket.readyState).toBe(WebSocket.OPEN)
})

it('delivers the stalled messages when the link is restored', async () => {
  host.cutLink()
  const reply = phone.sendRequest('ping', { t: 9 })
  await drainEventLoop()

  host.restoreLink()

  expect(await reply).toEqual({ t: 9 })
})

it('refuses a token after revokeAllTokens', async () => {
  host.revokeAllTokens()
  const reconnectedPhone = await connectTestPhone(host.port)

  const reply = await reconnectedPhone.sendRequest('hello', { token })

  expect(reply.error).toBe('tokenRefused')
})

it('shows a paired phone no job after a restart', async () => {
  host.bounceController.startPreflight('mainPresets')

  await host.restart()
  const reconnectedPhone = await connectTestPhone(host.port)
  await reconnectedPhone.sendRequest('hello', { token })
  await reconnectedPhone.waitForHost()

  expect(reconnectedPhone.getPayloads('bounce.state')).toEqual([{ phase: 'idle' }])
})
