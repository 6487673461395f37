import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createScriptedEngine } from '@levare/dev/fakehost/bounce/scriptedEngine'
import { createFakeMidiDriver } from '../midi/testing/fakeMidiDriver'
import { generatePairingCode } from '../pairing/generatePairingCode'
import { connectTestPhone } from '../server/testing/testPhone'
import { startDesktop, type DesktopDependencies, type DesktopOptions } from '../startDesktop'

const SENSOR_AT_REST = { pitch: 0, roll: 0, yaw: 0, ax: 0, ay: 0, az: 0 }

type Overrides = Partial<DesktopOptions & DesktopDependencies>

export type DesktopEnvironment = ReturnType<typeof createDesktopEnvironment>
export type TestDesktop = Awaited<ReturnType<DesktopEnvironment['startDesktop']>>

/** Starts desktops on loopback that share one temporary data directory. */
export function createDesktopEnvironment() {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'levare-'))
  const stopFunctions: (() => Promise<void>)[] = []

  async function startTestDesktop(overrides: Overrides = {}) {
    const midiDriver = createFakeMidiDriver()
    const bounceEngine = createScriptedEngine({ speedFactor: 100 })
    const desktop = await startDesktop(
      { bindAddress: '127.0.0.1', port: 0, consolePort: 0, dataDirectory, ...overrides },
      {
        hostName: 'Studio Mac',
        midiDriver,
        createBounceEngine: () => bounceEngine,
        advertiseHost: () => ({ stop: async () => {} }),
        generatePairingCode,
        ...overrides,
      },
    )
    let stopResult: Promise<void> | undefined
    const stop = () => (stopResult ??= desktop.stop())
    stopFunctions.push(stop)
    return { ...desktop, stop, port: desktop.getEndpoint().port, midiDriver, bounceEngine }
  }

  async function dispose() {
    await Promise.all(stopFunctions.map((stop) => stop()))
    rmSync(dataDirectory, { recursive: true, force: true })
  }

  return {
    dataDirectory,
    settingsPath: path.join(dataDirectory, 'settings.json'),
    startDesktop: startTestDesktop,
    dispose,
  }
}

export async function pairTestPhone(desktop: TestDesktop, deviceName = 'Mara’s iPhone') {
  const phone = await connectTestPhone(desktop.port)
  await phone.sendRequest('pair', { deviceName })
  const { code } = desktop.services.hostServer.getPairingState()
  const { token } = await phone.sendRequest('pair', { deviceName, code })
  await phone.sendRequest('hello', { token })

  // Pings and repeated frames keep the host's silence timeouts from ending a slow test.
  let frame: object | undefined
  let nextSeq = 0
  const sendFrame = (fields: object) =>
    phone.sendMessage('motion', { seq: nextSeq++, t: 0, ...fields })
  const timer = setInterval(
    () => (frame ? sendFrame(frame) : phone.sendMessage('ping', { t: 0 })),
    200,
  )
  void phone.closed.then(() => clearInterval(timer))

  async function streamPose(sensor: object, ar?: object) {
    const mode = ar ? 'combo' : 'sensor'
    frame = { mode, sensor: { ...SENSOR_AT_REST, ...sensor }, ar }
    sendFrame({ mode, isStreaming: true })
    sendFrame(frame)
    await phone.waitForHost()
  }

  return { ...phone, token, streamPose, getPerformance: () => phone.getPayloads('perf').at(-1) }
}
