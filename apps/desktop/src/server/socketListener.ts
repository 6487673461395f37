import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo, Socket } from 'node:net'
import { limits } from '@levare/shared/protocol'
import { WebSocketServer, type WebSocket } from 'ws'
import { isOriginAllowed } from './origin'

const UPGRADE_TIMEOUT_MS = 5_000

// At its own limits `ws` closes without a reason text. They are set above the protocol's limits,
// which `createPhoneConnection` applies with a reason.
const WEB_SOCKET_OPTIONS = {
  noServer: true,
  maxPayload: 4 * limits.maxPhoneMessageBytes,
  maxPendingAutoPongs: 4 * limits.maxMessageBurst,
}

export type UpgradedSocket = { webSocket: WebSocket; tcpSocket: Socket }

type Options = { allowedOrigins: string[]; onSocket: (socket: UpgradedSocket) => void }

export function createSocketListener({ allowedOrigins, onSocket }: Options) {
  const webSocketServer = new WebSocketServer(WEB_SOCKET_OPTIONS)
  const httpServer = createServer((_request, response) => {
    response.writeHead(426, { Connection: 'close' }).end('Connect with the Levare app.')
  })
  httpServer.timeout = UPGRADE_TIMEOUT_MS

  httpServer.on('upgrade', (request, socket, head) => {
    if (isOriginAllowed(request.headers, allowedOrigins)) {
      webSocketServer.handleUpgrade(request, socket, head, (webSocket) =>
        onSocket({ webSocket, tcpSocket: request.socket }),
      )
    } else {
      socket.on('error', () => socket.destroy())
      socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n', () => socket.destroy())
    }
  })

  async function listen(port: number, address: string): Promise<number> {
    await once(httpServer.listen(port, address), 'listening')
    return (httpServer.address() as AddressInfo).port
  }

  async function close() {
    const closed = once(httpServer.close(), 'close')
    httpServer.closeAllConnections()
    webSocketServer.clients.forEach((socket) => socket.terminate())
    await closed
  }

  return { listen, close }
}
