import { networkInterfaces } from 'node:os'

export const WILDCARD_ADDRESS = '0.0.0.0'

export function isLoopbackAddress(address: string): boolean {
  return address.startsWith('127.')
}

/** Returns the IPv4 addresses at which a server bound to `bindAddress` accepts phones. */
export function listHostAddresses(bindAddress: string, interfaces = networkInterfaces()): string[] {
  if (bindAddress !== WILDCARD_ADDRESS) return [bindAddress]

  return Object.values(interfaces)
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
}
