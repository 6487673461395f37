import {
  decodeHostMessage,
  encodeMessage,
  limits,
  type HostMessage,
  type PhoneMessage,
} from '@levare/shared/protocol'
import type { CreateSocket } from '../../device/network'
import { formatSocketUrl, type HostEndpoint } from './hostAddress'

// Hermes has TextEncoder, but React Native's types omit it.
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array }

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3

export type SocketEndReason = 'connectionLost' | 'updateRequired'

export type MessageSocket = {
  /** Drops `message` unless the socket is open. */
  send: (message: PhoneMessage) => void
  /** No callback follows this call. */
  close: () => void
}

type Options = {
  createSocket: CreateSocket
  endpoint: HostEndpoint
  onOpen: () => void
  onMessage: (message: HostMessage) => void
  onEnd: (reason: SocketEndReason) => void
}

function exceedsSizeLimit(text: string): boolean {
  const maxBytes = limits.maxHostMessageBytes
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxBytes) return false
  return text.length > maxBytes || new TextEncoder().encode(text).length > maxBytes
}

/** A socket that carries protocol messages and drops every other frame. */
export function openMessageSocket(options: Options): MessageSocket {
  let status: 'connecting' | 'open' | 'closed' = 'connecting'

  const socket = options.createSocket(formatSocketUrl(options.endpoint), {
    onOpen: handleOpen,
    onMessage: handleData,
    onClose: () => endSocket('connectionLost'),
  })

  function handleOpen() {
    // Android ignores `close` while connecting, so an abandoned socket can still open.
    if (status === 'closed') return socket.close()
    status = 'open'
    options.onOpen()
  }

  function handleData(data: unknown) {
    if (status !== 'open' || typeof data !== 'string' || exceedsSizeLimit(data)) return
    const result = decodeHostMessage(data)
    if (result.kind === 'message') options.onMessage(result.message)
    if (result.kind === 'newerVersion') endSocket('updateRequired')
  }

  function endSocket(reason: SocketEndReason) {
    if (status === 'closed') return
    close()
    options.onEnd(reason)
  }

  function close() {
    if (status === 'closed') return
    status = 'closed'
    socket.close()
  }

  function send(message: PhoneMessage) {
    if (status === 'open') socket.send(encodeMessage(message))
  }

  return { send, close }
}
