import { createConsoleServer } from './console/consoleServer'
import { createDesktopServices, type ServiceDependencies } from './desktopServices'
import { isLoopbackAddress, listHostAddresses } from './discovery/addresses'
import type { Advertisement, AdvertisementOptions } from './discovery/advertiseHost'
import { getErrorCode } from './getErrorCode'
import { lockDataDirectory } from './settings/dataDirectoryLock'

export type DesktopOptions = {
  bindAddress: string
  port: number
  consolePort: number
  dataDirectory: string
  projectFile?: string
}

export type DesktopDependencies = ServiceDependencies & {
  advertiseHost: (options: Omit<AdvertisementOptions, 'onError'>) => Advertisement
}

export type Desktop = Awaited<ReturnType<typeof startDesktop>>

function describeListenError(error: unknown, port: number, flag: string): string {
  const code = getErrorCode(error)
  if (code === 'EADDRNOTAVAIL') return 'The --bind address does not belong to this computer.'
  return code === 'EADDRINUSE'
    ? `Port ${port} is in use. Quit the other Levare Desktop, or choose a port with ${flag}.`
    : `Cannot listen on port ${port} (${code}). Choose another with ${flag}.`
}

/** Starts Levare Desktop. If a port or the data directory is in use, it rejects with nothing left open. */
export async function startDesktop(options: DesktopOptions, dependencies: DesktopDependencies) {
  const { bindAddress, dataDirectory, projectFile } = options
  const services = createDesktopServices(dataDirectory, dependencies)
  const { hostName, hostServer, settingsStore } = services

  async function abortStart(error: unknown, port: number, flag: string): Promise<never> {
    await services.close()
    throw new Error(describeListenError(error, port, flag), { cause: error })
  }

  const port = await hostServer
    .listen(options.port, bindAddress)
    .catch((error) => abortStart(error, options.port, '--port'))
  const isLoopback = isLoopbackAddress(bindAddress)
  const getEndpoint = () => ({ addresses: listHostAddresses(bindAddress), port, isLoopback })

  const consoleServer = createConsoleServer({ ...services, getEndpoint })
  const consoleUrl = await consoleServer
    .listen(options.consolePort)
    .catch((error) => abortStart(error, options.consolePort, '--console-port'))

  const releaseLock = await lockDataDirectory(dataDirectory, consoleUrl).catch(async (error) => {
    await Promise.all([services.close(), consoleServer.close()])
    throw error
  })

  if (projectFile) {
    services.updatePreferences({ bounce: { ...services.getPreferences().bounce, projectFile } })
  }
  services.connectMidiPorts()
  await settingsStore.saveSettings()

  const { hostId } = settingsStore.getSettings()
  const advertisement = isLoopback
    ? undefined
    : dependencies.advertiseHost({ hostId, hostName, bindAddress, port })

  async function stop() {
    await Promise.all([services.close(), consoleServer.close(), advertisement?.stop()])
    await settingsStore.saveSettings()
    await releaseLock()
  }

  return { services, consoleUrl, getEndpoint, stop }
}
