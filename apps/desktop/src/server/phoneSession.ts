import {
  encodeMessage,
  type HostMessage,
  type MotionFrame,
  type PhoneMessage,
  type PhonePayload,
} from '@levare/shared/protocol'
import type { MotionStream } from '../mapping/controlArbiter'
import type { DeviceRegistry } from '../pairing/deviceRegistry'
import type { PairedDevice } from '../pairing/pairedDevice'
import type { PairingService } from '../pairing/pairingService'
import { executeBounceRequest, type BounceRequest } from './bounceRequests'
import type { CloseReason } from './closeReasons'
import { createFrameReceiver } from './frameReceiver'
import type { HostServerOptions } from './HostServer'
import { createPhoneConnection } from './phoneConnection'
import type { UpgradedSocket } from './socketListener'

export type PhoneSession = {
  /** On the clock of `performance.now()`. */
  openedAtMs: number
  /** Undefined before authentication. */
  getDeviceId: () => string | undefined
  sendText: (text: string) => void
  close: (closeReason: CloseReason) => void
}

type Options = Pick<
  HostServerOptions,
  'hostId' | 'hostName' | 'bounceController' | 'onMotionFrame'
> & {
  pairingService: PairingService
  deviceRegistry: DeviceRegistry
  createMotionStream: (deviceName: string) => MotionStream
  onAuthenticated: (session: PhoneSession) => void
  onClose: (session: PhoneSession) => void
}

/** The protocol state of one connection. */
export function createPhoneSession(socket: UpgradedSocket, options: Options): PhoneSession {
  const { hostId, hostName, pairingService } = options
  const connection = createPhoneConnection(socket, {
    onMessage: handleMessage,
    onClose: handleClose,
  })
  const frameReceiver = createFrameReceiver({
    applyFrame: (frame) => motionStream?.handleFrame(frame),
    sendPong: connection.sendPong,
    onFrame: options.onMotionFrame,
  })
  let deviceId: string | undefined
  let motionStream: MotionStream | undefined

  const session: PhoneSession = {
    openedAtMs: performance.now(),
    getDeviceId: () => deviceId,
    sendText: connection.sendText,
    close: connection.close,
  }

  function sendMessage(message: HostMessage) {
    connection.sendText(encodeMessage(message))
  }

  function authenticateDevice(device: PairedDevice) {
    deviceId = device.id
    motionStream?.stop()
    motionStream = options.createMotionStream(device.name)
    options.onAuthenticated(session)
  }

  function handleHello({ token }: PhonePayload<'hello'>) {
    const device = token === undefined ? undefined : options.deviceRegistry.findDevice(token)
    if (token !== undefined && !device) {
      sendMessage({ type: 'hello', payload: { ok: false, error: 'tokenRefused' } })
      return
    }
    sendMessage({ type: 'hello', payload: { ok: true, hostId, hostName } })
    if (device && device.id !== deviceId) authenticateDevice(device)
  }

  function handlePair(request: PhonePayload<'pair'>) {
    sendMessage({ type: 'pair', payload: pairingService.handleRequest(request, connection) })
  }

  function handleMotion(frame: MotionFrame, hasArrivedAlone: boolean) {
    if (deviceId) frameReceiver.receiveFrame(frame, hasArrivedAlone)
  }

  function handleBounceRequest(request: BounceRequest) {
    const { type } = request
    if (!deviceId) {
      sendMessage({ type, payload: { ok: false, error: 'unauthenticated' } })
      return
    }
    void executeBounceRequest(options.bounceController, request).then((payload) =>
      sendMessage({ type, payload }),
    )
  }

  function handleMessage(message: PhoneMessage, hasArrivedAlone: boolean) {
    switch (message.type) {
      case 'motion':
        return handleMotion(message.payload, hasArrivedAlone)
      case 'ping':
        return sendMessage(message)
      case 'hello':
        return handleHello(message.payload)
      case 'pair':
        return handlePair(message.payload)
      default:
        return handleBounceRequest(message)
    }
  }

  function handleClose() {
    frameReceiver.close()
    motionStream?.stop()
    pairingService.cancelRequest(connection)
    options.onClose(session)
  }

  return session
}
