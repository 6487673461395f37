import type { MotionFrame } from '@levare/shared/protocol'
import { createScriptedEngine } from './bounce/scriptedEngine'
import { FAKE_HOST_ID, FAKE_HOST_NAME, LOOPBACK_ADDRESS } from './fakeHostIdentity'
import { createFakePreset, type CcCount } from './fakePresets'
import {
  createFakeArticulationSource,
  createFakeServer,
  createMemoryDeviceStorage,
} from './fakeServer'
import { createFaultProxy } from './faultProxy'
import { createRecorder } from './recorder'

type Options = {
  /** 0 chooses a free port. */
  port: number
  hostId?: string
  hostName?: string
  allowedOrigins?: string[]
  bounce?: Parameters<typeof createScriptedEngine>[0]
}

export type FakeHost = Awaited<ReturnType<typeof startFakeHost>>

/** Starts the fake server on loopback behind the fault proxy, for the preview and for tests. */
export async function startFakeHost(options: Options) {
  const { hostId = FAKE_HOST_ID, hostName = FAKE_HOST_NAME, allowedOrigins } = options
  const bounceEngine = createScriptedEngine(options.bounce)
  const articulationSource = createFakeArticulationSource()
  const pairedDeviceStorage = createMemoryDeviceStorage()
  const midiRecorder = createRecorder<number[]>()
  const frameRecorder = createRecorder<MotionFrame>()
  let preset = createFakePreset(3)

  async function startServer() {
    const fakeServer = createFakeServer({
      hostId,
      hostName,
      allowedOrigins,
      preset,
      bounceEngine,
      articulationSource,
      pairedDeviceStorage,
      midiOutput: { send: midiRecorder.recordItem },
      onMotionFrame: frameRecorder.recordItem,
    })
    return { ...fakeServer, port: await fakeServer.listen(0, LOOPBACK_ADDRESS) }
  }

  let server = await startServer()
  const proxy = createFaultProxy(() => server.port)
  const port = await proxy.listen(options.port).catch(async (error: unknown) => {
    await server.close()
    throw error
  })

  return {
    address: LOOPBACK_ADDRESS,
    port,
    hostId,
    hostName,

    midiMessages: midiRecorder.items,
    /** Data and control frames that passed the `seq` check, before coalescing. */
    motionFrames: frameRecorder.items,

    bounceEngine,
    /** `restart` replaces the controller, so read this property at each use. */
    get bounceController() {
      return server.bounceController
    },

    getPairedPhones: () => server.getPairedPhones(),
    revokeAllTokens: () => server.getPairedPhones().forEach(({ id }) => server.revokePhone(id)),

    setArticulation: articulationSource.setArticulation,
    setCcCount: (ccCount: CcCount) => {
      preset = createFakePreset(ccCount)
      server.setPreset(preset)
    },

    setProtocolVersion: proxy.setProtocolVersion,
    cutLink: proxy.cutLink,
    restoreLink: proxy.restoreLink,
    /** Closes every connection and loses the bounce job. The paired phones remain. */
    restart: async () => {
      const previousServer = server
      server = await startServer()
      await previousServer.close()
    },
    close: async () => {
      await Promise.all([server.close(), proxy.close()])
    },
  }
}
