import { DEFAULT_PORT } from '@levare/shared/protocol'
import ipaddr from 'ipaddr.js'

export type HostEndpoint = { address: string; port: number }
type AddressError = 'empty' | 'malformed' | 'notLocal'
type PortError = 'malformed' | 'outOfRange'

type EndpointResult =
  | { ok: true; endpoint: HostEndpoint }
  | { ok: false; addressError?: AddressError; portError?: PortError }

const MAX_ADDRESS_TEXT_LENGTH = 300
const MAX_PORT = 65_535

const LOCAL_IPV4_RANGES = ['private', 'loopback', 'linkLocal']
// A link-local IPv6 address needs a zone id, which a WebSocket URL cannot carry.
const LOCAL_IPV6_RANGES = ['uniqueLocal', 'loopback']
const LOCAL_DOMAINS = ['.local', '.lan', '.home', '.home.arpa', '.internal', '.fritz.box']

const SCHEME_PATTERN = /^(ws|http)s?:\/\//
const ADDRESS_WITH_PORT_PATTERN = /^(?:\[(.*)\]|([^:]*))(?::([^:]*))?$/
// The German decimal keypad has a comma and no period.
const IPV4_PATTERN = /^\d{1,3}(?: *[.,] *\d{1,3}){3}$/
const HOSTNAME_PATTERN = /^[a-z\d][a-z\d-]{0,62}(?:\.[a-z\d][a-z\d-]{0,62})*$/
// Resolvers read a name that ends in a number, such as 134744072 or 0x8080808, as IPv4.
const NUMERIC_NAME_PATTERN = /(?:^|\.)(?:\d+|0x[\da-f]*)$/

/** Returns the canonical form of an IP address or hostname, or null if `text` is neither. */
export function normalizeAddress(text: string): string | null {
  const address = text.trim().replace(/\.$/, '')
  if (IPV4_PATTERN.test(address)) {
    // Number reads leading zeros as decimal, where resolvers would read them as octal.
    const octets = address.split(/[.,]/).map(Number)
    return octets.every((octet) => octet <= 255) ? octets.join('.') : null
  }
  if (ipaddr.IPv6.isValid(address) && !address.includes('%')) {
    return ipaddr.process(address).toString()
  }
  return HOSTNAME_PATTERN.test(address) && !NUMERIC_NAME_PATTERN.test(address) ? address : null
}

/** True for an address in canonical form that is reachable only on the local network. */
export function isLocalAddress(address: string): boolean {
  if (normalizeAddress(address) !== address) return false
  if (!ipaddr.isValid(address)) {
    return !address.includes('.') || LOCAL_DOMAINS.some((domain) => address.endsWith(domain))
  }
  const ipAddress = ipaddr.parse(address)
  const localRanges = ipAddress.kind() === 'ipv4' ? LOCAL_IPV4_RANGES : LOCAL_IPV6_RANGES
  return localRanges.includes(ipAddress.range())
}

export function isIpv6Address(address: string): boolean {
  return address.includes(':')
}

export function isValidPort(port: number): boolean {
  return Number.isInteger(port) && port >= 1 && port <= MAX_PORT
}

function parseAddress(text: string): { address?: string; addressError?: AddressError } {
  if (text === '') return { addressError: 'empty' }
  const address = normalizeAddress(text)
  if (address === null) return { addressError: 'malformed' }
  return isLocalAddress(address) ? { address } : { addressError: 'notLocal' }
}

function parsePort(text: string): { port?: number; portError?: PortError } {
  const digits = text.normalize('NFKC').trim()
  if (digits === '') return { port: DEFAULT_PORT }
  if (!/^\d+$/.test(digits)) return { portError: 'malformed' }
  const port = Number(digits)
  return isValidPort(port) ? { port } : { portError: 'outOfRange' }
}

/** A port inside `addressText` wins over `portText`. An empty port means `DEFAULT_PORT`. */
export function parseHostEndpoint(addressText: string, portText: string): EndpointResult {
  if (addressText.length > MAX_ADDRESS_TEXT_LENGTH) return { ok: false, addressError: 'malformed' }

  const text = addressText.normalize('NFKC').trim().toLowerCase()
  const authority = text.replace(SCHEME_PATTERN, '').replace(/\/$/, '')
  const [, bracketedAddress, plainAddress, inlinePort] =
    ADDRESS_WITH_PORT_PATTERN.exec(authority) ?? []

  const { address, addressError } = parseAddress(bracketedAddress ?? plainAddress ?? authority)
  const { port, portError } = parsePort(inlinePort || portText)
  if (address === undefined || port === undefined) return { ok: false, addressError, portError }
  return { ok: true, endpoint: { address, port } }
}

export function formatSocketUrl({ address, port }: HostEndpoint): string {
  return isIpv6Address(address) ? `ws://[${address}]:${port}/` : `ws://${address}:${port}/`
}
