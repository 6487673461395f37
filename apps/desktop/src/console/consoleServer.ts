import { once } from 'node:events'
import { createServer, type IncomingMessage } from 'node:http'
import type { AddressInfo } from 'node:net'
import { applyWSSHandler } from '@trpc/server/adapters/ws'
import sirv from 'sirv'
import { WebSocketServer } from 'ws'
import { resolvePackagePath } from '../resolvePackagePath'
import { consoleRouter, type ConsoleContext } from './consoleRouter'

const LOOPBACK_ADDRESS = '127.0.0.1'
const ASSET_DIRECTORY = resolvePackagePath('console/dist')
const CONTENT_SECURITY_POLICY = "default-src 'self'; frame-ancestors 'none'"

/** The Host check stops DNS rebinding. The Origin check stops other pages in the same browser. */
function isOwnRequest({ headers: { host, origin }, socket }: IncomingMessage): boolean {
  const isOwnHost = [LOOPBACK_ADDRESS, 'localhost'].some(
    (name) => host === `${name}:${socket.localPort}`,
  )
  return isOwnHost && (origin === undefined || origin === `http://${host}`)
}

/** Serves the built console page and its WebSocket API, on loopback only. */
export function createConsoleServer(context: ConsoleContext) {
  // `dev` reads the directory on each request: a second `npm run desktop` rebuilds it.
  const serveAsset = sirv(ASSET_DIRECTORY, { single: true, dev: true })
  const httpServer = createServer((request, response) => {
    response.setHeader('Content-Security-Policy', CONTENT_SECURITY_POLICY)
    if (isOwnRequest(request)) serveAsset(request, response)
    else response.writeHead(403).end()
  })

  const socketServer = new WebSocketServer({
    noServer: true,
    verifyClient: ({ req }, respond) => respond(isOwnRequest(req), 403),
  })
  httpServer.on('upgrade', (request, socket, head) => {
    socketServer.handleUpgrade(request, socket, head, (client) => {
      socketServer.emit('connection', client, request)
    })
  })
  applyWSSHandler({ wss: socketServer, router: consoleRouter, createContext: () => context })

  /** Resolves with the console's URL. */
  async function listen(port: number): Promise<string> {
    await once(httpServer.listen(port, LOOPBACK_ADDRESS), 'listening')
    return `http://${LOOPBACK_ADDRESS}:${(httpServer.address() as AddressInfo).port}`
  }

  async function close() {
    httpServer.close()
    socketServer.clients.forEach((client) => client.terminate())
    httpServer.closeAllConnections()
    await once(httpServer, 'close')
  }

  return { listen, close }
}
