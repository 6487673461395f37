import { encodeMessage, type HostMessage, type PerformanceInfo } from '@levare/shared/protocol'
import { createControlArbiter } from '../mapping/controlArbiter'
import { createMotionMapper } from '../mapping/motionMapper'
import { createDeviceRegistry } from '../pairing/deviceRegistry'
import { createPairingService } from '../pairing/pairingService'
import { closeReasons } from './closeReasons'
import type { HostServer, HostServerOptions, PairedPhone } from './HostServer'
import { createPerformancePublisher } from './performancePublisher'
import { createPhoneSession, type PhoneSession } from './phoneSession'
import { createSessionPool } from './sessionPool'
import { createSocketListener, type UpgradedSocket } from './socketListener'

/** The host's side of the protocol. The caller owns and closes the dependencies in `options`. */
export function createHostServer(options: HostServerOptions): HostServer {
  const { articulationSource, bounceController, pairedDeviceStorage, allowedOrigins = [] } = options
  const sessionPool = createSessionPool()
  const socketListener = createSocketListener({ allowedOrigins, onSocket: acceptSocket })
  const deviceRegistry = createDeviceRegistry(pairedDeviceStorage)
  const pairingService = createPairingService({
    deviceRegistry,
    generatePairingCode: options.generatePairingCode,
  })
  const performancePublisher = createPerformancePublisher({
    getInfo: getPerformanceInfo,
    sendInfo: (payload) => sessionPool.broadcastMessage({ type: 'perf', payload }),
  })
  const mapper = createMotionMapper({
    preset: options.preset,
    midiOutput: options.midiOutput,
    onChange: performancePublisher.publishThrottled,
  })
  const arbiter = createControlArbiter(mapper)
  const unsubscribeFromArticulation = articulationSource.subscribe(performancePublisher.publishNow)
  const unsubscribeFromBounce = bounceController.subscribe(sessionPool.broadcastMessage)

  function getPerformanceInfo(): PerformanceInfo {
    return { ...articulationSource.getArticulation(), ccValues: mapper.getCcValues() }
  }

  function getPairedPhones(): PairedPhone[] {
    return pairedDeviceStorage.getDevices().map(({ id, name, pairedAt }) => ({
      id,
      name,
      pairedAt,
      isConnected: sessionPool.findSessions(id).length > 0,
    }))
  }

  function handleAuthenticated(session: PhoneSession) {
    for (const other of sessionPool.findSessions(session.getDeviceId())) {
      if (other !== session) other.close(closeReasons.replaced)
    }
    const snapshot: HostMessage[] = [
      { type: 'perf', payload: performancePublisher.getPublishedInfo() },
      ...bounceController.getSnapshot(),
    ]
    snapshot.forEach((message) => session.sendText(encodeMessage(message)))
  }

  function acceptSocket(socket: UpgradedSocket) {
    const session = createPhoneSession(socket, {
      ...options,
      pairingService,
      deviceRegistry,
      createMotionStream: arbiter.createStream,
      onAuthenticated: handleAuthenticated,
      onClose: sessionPool.removeSession,
    })
    if (sessionPool.freeSlot()) sessionPool.addSession(session)
    else session.close(closeReasons.connectionCount)
  }

  function revokePhone(deviceId: string) {
    deviceRegistry.removeDevice(deviceId)
    sessionPool.findSessions(deviceId).forEach((session) => session.close(closeReasons.revoked))
  }

  async function close() {
    unsubscribeFromArticulation()
    unsubscribeFromBounce()
    sessionPool.close()
    performancePublisher.close()
    pairingService.close()
    await socketListener.close()
  }

  return {
    listen: socketListener.listen,
    close,
    getPairingState: pairingService.getState,
    subscribeToPairing: pairingService.subscribe,
    enablePairing: pairingService.enablePairing,
    getPairedPhones,
    revokePhone,
    setPreset: arbiter.setPreset,
    resendOutputs: mapper.resendOutputs,
    getMotionSnapshot: () => ({
      ...mapper.getSnapshot(),
      deviceName: arbiter.getControllingDeviceName(),
    }),
  }
}
