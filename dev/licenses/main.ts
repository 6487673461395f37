import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { buildBundle } from '../bundle/buildBundle'

const REPOSITORY_ROOT = path.resolve(__dirname, '../..')
const OUTPUT_PATH = path.join(REPOSITORY_ROOT, 'apps/mobile/src/components/settings/licenses.json')
const FONT_NAMES = ['Geist', 'Geist Mono', 'Source Serif 4']
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/

type Manifest = { name: string; license: string }

/** Joins hard-wrapped lines, so that the text wraps at a phone's width. */
function readLicenseText(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/)
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n')
}

function readPackageLicense(directory: string) {
  const { name, license } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  ) as Manifest
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry))
  const text = fileName
    ? readLicenseText(path.join(directory, fileName))
    : `https://spdx.org/licenses/${license}.html`
  return { name, spdxId: license, text }
}

function readFontLicense(name: string) {
  const filePath = path.join(
    REPOSITORY_ROOT,
    'packages/shared/fonts',
    `${name.replaceAll(' ', '')}-OFL.txt`,
  )
  return { name, spdxId: 'OFL-1.1', text: readLicenseText(filePath) }
}

const modulePaths = [...buildBundle('ios').modulePaths, ...buildBundle('android').modulePaths]
const packageDirectories = new Set(
  modulePaths.flatMap((modulePath) => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? []),
)
const licenses = [
  ...[...packageDirectories].map((directory) =>
    readPackageLicense(path.join(REPOSITORY_ROOT, directory)),
  ),
  ...FONT_NAMES.map(readFontLicense),
]
const licensesByName = new Map(licenses.map((license) => [license.name, license]))
const sortedLicenses = [...licensesByName.values()].sort((a, b) =>
  a.name.localeCompare(b.name, 'en'),
)

writeFileSync(OUTPUT_PATH, `${JSON.stringify(sortedLicenses, null, 2)}\n`)
console.log(
  `Wrote ${sortedLicenses.length} licenses to ${path.relative(REPOSITORY_ROOT, OUTPUT_PATH)}`,
)
