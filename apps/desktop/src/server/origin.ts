function parseHost(url: string): string | undefined {
  return URL.canParse(url) ? new URL(url).host : undefined
}

/**
 * Refuses web pages, which can open a WebSocket to any address but cannot forge `Origin`.
 * React Native sends the server's own address as the origin.
 */
export function isOriginAllowed(
  { origin, host = '' }: { origin?: string; host?: string },
  allowedOrigins: string[],
): boolean {
  if (origin === undefined || allowedOrigins.includes(origin)) return true
  // React Native on iOS omits the brackets of an IPv6 address, so its origin is not a valid URL.
  if (origin === `http://${host.replace(/[[\]]/g, '')}`) return true

  const originHost = parseHost(origin)
  return originHost !== undefined && originHost === parseHost(`http://${host}`)
}
