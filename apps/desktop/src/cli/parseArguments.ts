import { isIPv4 } from 'node:net'
import path from 'node:path'
import { DEFAULT_PORT } from '@levare/shared/protocol'
import { Command, InvalidArgumentError } from 'commander'
import envPaths from 'env-paths'
import { WILDCARD_ADDRESS } from '../discovery/addresses'
import { parseUserPath } from '../parseUserPath'
import type { DesktopOptions } from '../startDesktop'

const DEFAULT_CONSOLE_PORT = 9474
const MAX_PORT = 65_535

type Flags = {
  bind: string
  port: number
  consolePort: number
  dataDir: string
  project?: string
  open: boolean
}

function parseAddress(text: string): string {
  if (text === 'localhost') return '127.0.0.1'
  if (!isIPv4(text)) throw new InvalidArgumentError('Expected an IPv4 address.')
  return text
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new InvalidArgumentError(`Expected an integer from 0 to ${MAX_PORT}.`)
  }
  return Number(text)
}

/** npm runs scripts in the repository root, and passes the user's directory as INIT_CWD. */
function parsePath(text: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', parseUserPath(text))
}

/** Prints a usage error and exits when `argv` is invalid. */
export function parseArguments(argv: string[]): DesktopOptions & { shouldOpenConsole: boolean } {
  const defaultDataDirectory = envPaths('Levare', { suffix: '' }).data
  const flags = new Command('npm run desktop --')
    .description('Levare Desktop turns phone motion into MIDI and runs bounces.')
    .option('--bind <address>', 'IPv4 address for phones', parseAddress, WILDCARD_ADDRESS)
    .option('--port <number>', 'port for phones', parsePort, DEFAULT_PORT)
    .option('--console-port <number>', 'port of the console', parsePort, DEFAULT_CONSOLE_PORT)
    .option('--data-dir <directory>', 'directory of settings.json', parsePath, defaultDataDirectory)
    .option('--project <file>', 'Ardour project to bounce', parsePath)
    .option('--no-open', 'do not open the console in the browser')
    .parse(argv)
    .opts<Flags>()

  return {
    bindAddress: flags.bind,
    port: flags.port,
    consolePort: flags.consolePort,
    dataDirectory: flags.dataDir,
    projectFile: flags.project,
    shouldOpenConsole: flags.open,
  }
}
