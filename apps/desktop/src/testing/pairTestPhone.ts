import { createComboFrame, createSensorFrame } from '../mapping/testing/frames'
import { connectTestPhone } from '../server/testing/testPhone'
import type { TestDesktop } from './testDesktop'

const REPEAT_INTERVAL_MS = 200

export async function pairTestPhone(desktop: TestDesktop, deviceName = 'Mara’s iPhone') {
  const phone = await connectTestPhone(desktop.port)
  await phone.sendRequest('pair', { deviceName })
  const { code } = desktop.services.hostServer.getPairingState()
  const { token } = await phone.sendRequest('pair', { deviceName, code })
  await phone.sendRequest('hello', { token })

  // Pings and repeated frames keep the host's silence timeouts from ending a slow test.
  let frame: { mode: string } | undefined
  let nextSeq = 0
  const sendFrame = (fields: object) =>
    phone.sendMessage('motion', { seq: nextSeq++, t: 0, ...fields })
  const timer = setInterval(
    () => (frame ? sendFrame(frame) : phone.sendMessage('ping', { t: 0 })),
    REPEAT_INTERVAL_MS,
  )
  void phone.closed.then(() => clearInterval(timer))

  async function streamPose(sensor: object, ar?: object) {
    frame = ar ? createComboFrame(sensor, ar) : createSensorFrame(sensor)
    sendFrame({ mode: frame.mode, isStreaming: true })
    sendFrame(frame)
    await phone.waitForHost()
  }

  return { ...phone, token, streamPose, getPerformance: () => phone.getPayloads('perf').at(-1) }
}
