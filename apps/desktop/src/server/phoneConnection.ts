import { decodePhoneMessage, limits, type PhoneMessage } from '@levare/shared/protocol'
import { TokenBucket } from 'limiter'
import { closeReasons, type CloseReason } from './closeReasons'
import type { UpgradedSocket } from './socketListener'

const IDLE_TIMEOUT_MS = 15_000
const MAX_MESSAGE_BYTES = limits.maxPhoneMessageBytes
const MAX_SEND_BUFFER_BYTES = 2 * limits.maxHostMessageBytes
/** For a masked WebSocket frame below 64 KiB (RFC 6455, section 5.2). */
const MAX_FRAME_HEADER_BYTES = 8

type Listener = {
  /** `hasArrivedAlone` means that the socket has read nothing else since the previous message. */
  onMessage: (message: PhoneMessage, hasArrivedAlone: boolean) => void
  /** Called once, without waiting for the closing handshake, which a dead peer never completes. */
  onClose: () => void
}

/** Applies the limits and the idle timeout to `socket`, and passes on its valid messages. */
export function createPhoneConnection(socket: UpgradedSocket, { onMessage, onClose }: Listener) {
  const { webSocket, tcpSocket } = socket
  const idleTimer = setTimeout(() => close(closeReasons.idle), IDLE_TIMEOUT_MS)
  const rateLimiter = new TokenBucket({
    bucketSize: limits.maxMessageBurst,
    tokensPerInterval: limits.maxMessagesPerSecond,
    interval: 'second',
  })
  // A TokenBucket starts empty.
  rateLimiter.content = limits.maxMessageBurst
  let isOpen = true
  let previousBytesRead = tcpSocket.bytesRead

  function handleClose() {
    if (!isOpen) return
    isOpen = false
    clearTimeout(idleTimer)
    onClose()
  }

  function close({ code, reason }: CloseReason) {
    webSocket.close(code, reason)
    handleClose()
  }

  function enforceRateLimit() {
    if (!rateLimiter.tryRemoveTokens(1)) close(closeReasons.messageRate)
  }

  function handleText(data: Buffer) {
    const { bytesRead } = tcpSocket
    const extraBytes = bytesRead - previousBytesRead - data.length
    const hasArrivedAlone = extraBytes > 0 && extraBytes <= MAX_FRAME_HEADER_BYTES
    previousBytesRead = bytesRead

    const result = decodePhoneMessage(data.toString())
    if (result.kind !== 'message') return
    onMessage(result.message, hasArrivedAlone)
    if (isOpen) idleTimer.refresh()
  }

  function handleData(data: Buffer, isBinary: boolean) {
    if (data.length > MAX_MESSAGE_BYTES) close(closeReasons.messageSize)
    if (isOpen && !isBinary) handleText(data)
    // Last, so that it does not delay a frame's MIDI.
    enforceRateLimit()
  }

  function sendText(text: string) {
    if (webSocket.bufferedAmount > MAX_SEND_BUFFER_BYTES) close(closeReasons.sendBuffer)
    if (isOpen) webSocket.send(text)
  }

  webSocket.on('message', handleData)
  webSocket.on('ping', enforceRateLimit)
  webSocket.on('pong', enforceRateLimit)
  // `ws` has already started to close the socket when it reports a protocol error.
  webSocket.on('error', handleClose)
  webSocket.on('close', handleClose)

  return { sendText, sendPong: () => webSocket.pong(), close }
}
