import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

export type Bundle = {
  platform: 'ios' | 'android'
  javaScriptBytes: number
  bytecodeBytes: number
  /** Relative to the repository root. */
  modulePaths: string[]
}

const REPOSITORY_ROOT = path.resolve(__dirname, '../..')
const MOBILE_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps/mobile')
const REACT_NATIVE_CLI_PATH = path.join(REPOSITORY_ROOT, 'node_modules/react-native/cli.js')

const HERMESC_BY_OS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}

/** Runs the JavaScript steps of a release build: Metro, then the Hermes compiler. */
export function buildBundle(platform: Bundle['platform']): Bundle {
  const outputDirectory = path.join(MOBILE_DIRECTORY, 'build', platform)
  const javaScriptPath = path.join(outputDirectory, 'main.jsbundle')
  const sourceMapPath = path.join(outputDirectory, 'main.jsbundle.map')
  const bytecodePath = path.join(outputDirectory, 'main.hbc')
  mkdirSync(outputDirectory, { recursive: true })

  runProgram(process.execPath, [
    REACT_NATIVE_CLI_PATH,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${javaScriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ])
  runProgram(getHermescPath(), ['-emit-binary', '-O', '-w', '-out', bytecodePath, javaScriptPath])

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }
  return {
    platform,
    javaScriptBytes: statSync(javaScriptPath).size,
    bytecodeBytes: statSync(bytecodePath).size,
    modulePaths: sources.map((source) => path.relative(REPOSITORY_ROOT, source)),
  }
}

function getHermescPath(): string {
  const binaryPath = HERMESC_BY_OS[process.platform]
  if (!binaryPath) throw new Error(`hermes-compiler has no binary for ${process.platform}`)
  return path.join(REPOSITORY_ROOT, 'node_modules/hermes-compiler/hermesc', binaryPath)
}

function runProgram(programPath: string, args: string[]) {
  execFileSync(programPath, args, { cwd: MOBILE_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] })
}
