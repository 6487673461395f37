import { execFile } from 'node:child_process'
import { readdir } from 'node:fs/promises'
import { homedir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { resolvePackagePath } from '../../resolvePackagePath'

/** Ardour 7.1 introduced the Lua export API. */
const MIN_MAJOR_VERSION = 7
const LUA_TOOL_NAME_PATTERN = /^ardour(\d+)-lua(\.exe)?$/i
const PLUGIN_LIST_SCRIPT = resolvePackagePath('src/bounce/ardour/listPlugins.lua')
const PLUGIN_LIST_TIMEOUT_MS = 60_000

/** An executable and its leading arguments. */
export type Command = [string, ...string[]]

export type ArdourInstallation = {
  majorVersion: number
  /** Runs a Lua script in Ardour's engine, without its user interface. */
  command: Command
}

type SearchLocations = {
  /** Directories that hold executables, as in `PATH`. */
  binaryDirectories: string[]
  /** Directories that hold bundles such as `Ardour9.app` and `Ardour-9.2.0`. */
  applicationDirectories: string[]
}

const SYSTEM_LOCATIONS: SearchLocations = {
  binaryDirectories: process.env.PATH?.split(path.delimiter) ?? [],
  applicationDirectories: [
    '/Applications',
    path.join(homedir(), 'Applications'),
    '/opt',
    process.env.ProgramFiles ?? 'C:\\Program Files',
  ],
}

export async function findInstallations(
  locations = SYSTEM_LOCATIONS,
): Promise<ArdourInstallation[]> {
  const bundles = await findEntries(locations.applicationDirectories, /^ardour/i)
  const bundleDirectories = bundles.flatMap((bundle) => [
    path.join(bundle, 'bin'),
    path.join(bundle, 'Contents', 'MacOS'),
  ])
  const directories = [...locations.binaryDirectories, ...bundleDirectories]

  return (await findEntries(directories, LUA_TOOL_NAME_PATTERN))
    .map<ArdourInstallation>((luaTool) => ({
      majorVersion: Number(LUA_TOOL_NAME_PATTERN.exec(path.basename(luaTool))?.[1]),
      command: [luaTool],
    }))
    .filter(({ majorVersion }) => majorVersion >= MIN_MAJOR_VERSION)
}

/** Prefers the version that saved the project, since each version has its own plug-in scan. */
export function chooseInstallation(
  installations: ArdourInstallation[],
  projectVersion: number | undefined,
): ArdourInstallation | undefined {
  return (
    installations.find(({ majorVersion }) => majorVersion === projectVersion) ??
    installations.toSorted((a, b) => b.majorVersion - a.majorVersion)[0]
  )
}

/** Asks Ardour for the unique ids of its plug-ins. Resolves to `undefined` if that fails. */
export async function listInstalledPlugins(
  { command: [executable, ...leadingArguments] }: ArdourInstallation,
  signal: AbortSignal,
): Promise<Set<string> | undefined> {
  try {
    const { stdout } = await promisify(execFile)(
      executable,
      [...leadingArguments, PLUGIN_LIST_SCRIPT],
      { signal, timeout: PLUGIN_LIST_TIMEOUT_MS, maxBuffer: Infinity, windowsHide: true },
    )
    return new Set(stdout.split(/\r?\n/))
  } catch {
    return undefined
  }
}

/** Returns the paths of the entries that match `namePattern`. Skips unreadable directories. */
async function findEntries(directories: string[], namePattern: RegExp): Promise<string[]> {
  const entries = await Promise.all(
    directories.map(async (directory) => {
      const names = await readdir(directory).catch(() => [])
      return names
        .filter((name) => namePattern.test(name))
        .map((name) => path.join(directory, name))
    }),
  )
  return entries.flat()
}
