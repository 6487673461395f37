import { decodePhoneMessage, limits, type PhoneMessage } from '@levare/shared/protocol'
import { TokenBucket } from 'limiter'
import type { WebSocket } from 'ws'
import { closeReasons, type CloseReason } from './closeReasons'

const IDLE_TIMEOUT_MS = 15_000
const MAX_SEND_BUFFER_BYTES = 2 * limits.maxHostMessageBytes

type Listener = {
  onMessage: (message: PhoneMessage) => void
  /** Called once, without waiting for the closing handshake, which a dead peer never completes. */
  onClose: () => void
}

/** Applies the limits and the idle timeout to `socket`, and passes on its valid messages. */
export function createPhoneConnection(socket: WebSocket, { onMessage, onClose }: Listener) {
  const idleTimer = setTimeout(() => close(closeReasons.idle), IDLE_TIMEOUT_MS)
  const rateLimiter = new TokenBucket({
    bucketSize: limits.maxMessageBurst,
    tokensPerInterval: limits.maxMessagesPerSecond,
    interval: 'second',
  })
  // A TokenBucket starts empty.
  rateLimiter.content = limits.maxMessageBurst
  let isOpen = true

  function handleClose() {
    if (!isOpen) return
    isOpen = false
    clearTimeout(idleTimer)
    onClose()
  }

  function close({ code, reason }: CloseReason) {
    socket.close(code, reason)
    handleClose()
  }

  function enforceRateLimit() {
    if (!rateLimiter.tryRemoveTokens(1)) close(closeReasons.messageRate)
  }

  function handleData(data: Buffer, isBinary: boolean) {
    enforceRateLimit()
    if (data.length > limits.maxPhoneMessageBytes) close(closeReasons.messageSize)
    if (!isOpen || isBinary) return

    const result = decodePhoneMessage(data.toString())
    if (result.kind !== 'message') return
    idleTimer.refresh()
    onMessage(result.message)
  }

  function sendText(text: string) {
    if (socket.bufferedAmount > MAX_SEND_BUFFER_BYTES) close(closeReasons.sendBuffer)
    if (isOpen) socket.send(text)
  }

  socket.on('message', handleData)
  socket.on('ping', enforceRateLimit)
  socket.on('pong', enforceRateLimit)
  // `ws` has already started to close the socket when it reports a protocol error.
  socket.on('error', handleClose)
  socket.on('close', handleClose)

  return { sendText, sendPong: () => socket.pong(), close }
}
