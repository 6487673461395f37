import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { XMLParser } from 'fast-xml-parser'
import plist from 'plist'

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../../../apps/mobile')
export const IOS_SOURCE_DIRECTORY = 'ios/Levare'
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main'

/** All paths that these functions take and return are relative to `MOBILE_DIRECTORY`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(path.join(MOBILE_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((filePath) => pattern.test(filePath))
    .map((filePath) => path.join(directory, filePath))
    .sort()
}

export function readFile(filePath: string): string {
  return readFileSync(path.resolve(MOBILE_DIRECTORY, filePath), 'utf8')
}

export function readInfoPlist() {
  return plist.parse(readFile(`${IOS_SOURCE_DIRECTORY}/Info.plist`))
}

export function readAndroidManifest() {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  })
  return parser.parse(readFile(`${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`)).manifest
}

/** Runs the Node script `scriptPath`, relative to node_modules, and returns its standard output. */
export function runPackageScript(scriptPath: string, args: string[]): string {
  return execFileSync(process.execPath, [path.join('../../node_modules', scriptPath), ...args], {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
  })
}
