import { mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { codegenConfig } from '@levare/mobile/package.json'
import {
  ANDROID_SOURCE_DIRECTORY,
  IOS_SOURCE_DIRECTORY,
  readFile,
  runPackageScript,
} from './testing/nativeFiles'

const { javaPackageName } = codegenConfig.android
const { modulesProvider } = codegenConfig.ios

let outputDirectory: string

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'levare-codegen-'))
})

afterEach(() => rmSync(outputDirectory, { recursive: true }))

/** Generates the native interfaces into `outputDirectory` and returns the module names. */
function runCodegen(platform: 'ios' | 'android'): string[] {
  const schemaPath = path.join(outputDirectory, 'schema.json')
  runPackageScript('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
    `--platform=${platform}`,
    schemaPath,
    codegenConfig.jsSrcsDir,
  ])
  runPackageScript('react-native/scripts/generate-specs-cli.js', [
    `--platform=${platform}`,
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${codegenConfig.name}`,
    `--libraryType=${codegenConfig.type}`,
    `--javaPackageName=${javaPackageName}`,
  ])
  const { modules } = JSON.parse(readFile(schemaPath))
  return Object.values(modules)
    .filter(
      ({ excludedPlatforms }) =>
        !excludedPlatforms?.some((name) => name.toLowerCase() === platform),
    )
    .map(({ moduleName }) => moduleName)
}

it('has a provider for each module generated for iOS', () => {
  const moduleNames = runCodegen('ios')

  expect(Object.keys(modulesProvider).sort()).toEqual(moduleNames.sort())
})

it.each(Object.entries(modulesProvider))(
  'implements the iOS module %s in %s',
  (moduleName, className) => {
    const source = readFile(`${IOS_SOURCE_DIRECTORY}/Modules/${className}.mm`)

    expect(source).toContain(`@implementation ${className}`)
    expect(source).toContain(`return @"${moduleName}";`)
  },
)

it('registers each module generated for Android in LevarePackage', () => {
  const packageSource = readFile(
    `${ANDROID_SOURCE_DIRECTORY}/java/app/levare/mobile/LevarePackage.kt`,
  )
  const registeredSpecs = [...packageSource.matchAll(/(\w+)\.NAME ->/g)].map(
    ([, name]) => `${name}.java`,
  )

  runCodegen('android')

  const generatedSpecs = readdirSync(
    path.join(outputDirectory, 'java', ...javaPackageName.split('.')),
  )
  expect(registeredSpecs.sort()).toEqual(generatedSpecs.sort())
})
