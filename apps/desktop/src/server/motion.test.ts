import { setImmediate } from 'node:timers/promises'
import { createControlFrame, createSensorFrame } from '../mapping/testing/frames'
import {
  createCcMapping,
  createPitchBendMapping,
  createPreset,
  PITCH_BEND_CENTER,
} from '../mapping/testing/mapperFixture'
import { startServerFixture, waitForDisconnection } from './testing/serverFixture'

async function startMotionFixture(mapping = createCcMapping()) {
  const fixture = await startServerFixture({ preset: createPreset([mapping]) })
  const getSentValues = () => fixture.midiMessages.map(([, , value]) => value)
  return { ...fixture, getSentValues, phone: await fixture.connectPairedPhone() }
}

it('maps each frame that arrives alone', async () => {
  const { phone, getSentValues } = await startMotionFixture()

  for (const pitch of [-1, 0, 1]) await phone.sendFrames(createSensorFrame({ pitch }))

  expect(getSentValues()).toEqual([0, 64, 127])
})

it('maps only the newest of the frames that arrive together', async () => {
  const { phone, getSentValues } = await startMotionFixture()

  await phone.sendFrames(...[-1, 0, 1].map((pitch) => createSensorFrame({ pitch })))

  expect(getSentValues()).toEqual([127])
})

it.each([4, 5])('drops seq %i after seq 5', async (seq) => {
  const { phone, getSentValues } = await startMotionFixture()
  await phone.sendFrames({ ...createSensorFrame({ pitch: 1 }), seq: 5 })

  await phone.sendFrames({ ...createSensorFrame({ pitch: -1 }), seq })

  expect(getSentValues()).toEqual([127])
})

it('accepts seq 0 on a new connection', async () => {
  const { phone, connectPhone, server } = await startMotionFixture()
  await phone.sendFrames({ ...createSensorFrame({ pitch: 1 }), seq: 500 })
  const reconnectedPhone = await connectPhone()
  await reconnectedPhone.sendRequest('hello', { token: phone.token })

  await reconnectedPhone.sendFrames({ ...createSensorFrame({ pitch: -1 }), seq: 0 })

  expect(server.getMotionSnapshot().inputs.pitch).toBe(-1)
})

it('maps a pending data frame before a control frame', async () => {
  const { phone, getSentValues } = await startMotionFixture(createCcMapping({ resetLevel: 0 }))

  await phone.sendFrames(
    createSensorFrame({ pitch: 1 }),
    createControlFrame({ isStreaming: false }),
  )

  expect(getSentValues()).toEqual([127, 0])
})

it('discards a pending data frame when the connection closes', async () => {
  const { phone, midiMessages } = await startMotionFixture()

  phone.tcpSocket.cork()
  phone.sendMessage('motion', { ...createSensorFrame(), seq: 0, t: 0 })
  phone.socket.send('oversized'.repeat(2_000))
  phone.tcpSocket.uncork()
  await phone.closed
  await setImmediate()

  expect(midiMessages).toEqual([])
})

it('answers each frame with an empty pong', async () => {
  const { phone } = await startMotionFixture()
  const pongLengths = []
  phone.socket.on('pong', (data) => pongLengths.push(data.length))

  await phone.sendFrames(createControlFrame(), createSensorFrame(), createSensorFrame())

  expect(pongLengths).toEqual([0, 0, 0])
})

it('centers pitch bend when the phone disconnects', async () => {
  const { phone, server, midiMessages } = await startMotionFixture(createPitchBendMapping())
  await phone.sendFrames(createSensorFrame({ pitch: 1 }))

  phone.socket.terminate()
  await waitForDisconnection(server)

  expect(midiMessages.at(-1)).toEqual(PITCH_BEND_CENTER)
})

it('centers pitch bend when the host quits', async () => {
  const { phone, server, midiMessages } = await startMotionFixture(createPitchBendMapping())
  await phone.sendFrames(createSensorFrame({ pitch: 1 }))

  await server.close()

  expect(midiMessages.at(-1)).toEqual(PITCH_BEND_CENTER)
})

it('reports the controlling phone, its inputs and the outputs', async () => {
  const { phone, server } = await startMotionFixture()

  await phone.sendFrames(createSensorFrame({ pitch: 0.5 }))

  expect(server.getMotionSnapshot()).toMatchObject({
    deviceName: 'Pixel',
    mode: 'sensor',
    inputs: { pitch: 0.5 },
    outputs: [{ input: 0.5, level: 0.75, sentValue: 95, isActive: true }],
  })
})
