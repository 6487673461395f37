import path from 'node:path'
import { XcodeProject } from '@bacons/xcode'
import { BONJOUR_SERVICE_TYPE } from '@levare/shared/protocol'
import { darkColors, fontFamilies, lightColors } from '@levare/shared/theme'
import {
  IOS_SOURCE_DIRECTORY,
  listFiles,
  MOBILE_DIRECTORY,
  readFile,
  readInfoPlist,
} from './testing/nativeFiles'

const infoPlist = readInfoPlist()
const project = XcodeProject.open(
  path.join(MOBILE_DIRECTORY, 'ios/Levare.xcodeproj/project.pbxproj'),
)
const [target] = project.rootObject.props.targets

function resolveFileReference(fileRef): string[] {
  // A localized resource has one child for each language, which getRealPath cannot resolve.
  const localizedFiles = fileRef.props.children
  if (localizedFiles) return localizedFiles.map(({ props }) => path.join('ios', props.path))
  return [path.relative(MOBILE_DIRECTORY, fileRef.getRealPath())]
}

function listPhaseFiles(buildPhase): string[] {
  return buildPhase.props.files.flatMap(({ props }) => resolveFileReference(props.fileRef)).sort()
}

it('compiles every source file', () => {
  const sourcePaths = listFiles(IOS_SOURCE_DIRECTORY, /\.(swift|mm?)$/)

  expect(listPhaseFiles(target.getSourcesBuildPhase())).toEqual(sourcePaths)
})

it('bundles every font, localization, asset catalog and the privacy manifest', () => {
  const resourcePaths = [
    ...listFiles('../../packages/shared/fonts', /\.ttf$/),
    ...listFiles(IOS_SOURCE_DIRECTORY, /\.(strings|xcassets|xcprivacy)$/),
  ]

  expect(listPhaseFiles(target.getResourcesBuildPhase())).toEqual(resourcePaths)
})

it("registers each of the theme's fonts", () => {
  const fontFileNames = Object.values(fontFamilies).map((family) => `${family}.ttf`)

  expect(infoPlist.UIAppFonts.toSorted()).toEqual(fontFileNames.toSorted())
})

it('declares the Bonjour type that the app browses for', () => {
  expect(infoPlist.NSBonjourServices).toEqual([`_${BONJOUR_SERVICE_TYPE}._tcp`])
})

it.each(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription', 'NSMotionUsageDescription'])(
  'has %s in English and German',
  (key) => {
    const english = readFile(`${IOS_SOURCE_DIRECTORY}/en.lproj/InfoPlist.strings`)
    const german = readFile(`${IOS_SOURCE_DIRECTORY}/de.lproj/InfoPlist.strings`)

    expect(english).toContain(`"${key}" = "${infoPlist[key]}";`)
    expect(german).toMatch(new RegExp(`"${key}" = ".+";`))
  },
)

it('compiles the handlers of the permissions that the app requests', () => {
  expect(readFile('ios/Podfile')).toContain("setup_permissions(['Camera', 'Notifications'])")
})

it("launches on the theme's light and dark background", () => {
  const { colors } = JSON.parse(
    readFile(`${IOS_SOURCE_DIRECTORY}/Images.xcassets/WindowBackground.colorset/Contents.json`),
  )

  const hexColors = colors
    .map(({ color }) => color.components)
    .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase())

  expect(hexColors).toEqual([lightColors.background, darkColors.background])
})
