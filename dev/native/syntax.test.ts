import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'
import { XMLValidator } from 'fast-xml-parser'
import {
  ANDROID_SOURCE_DIRECTORY,
  IOS_SOURCE_DIRECTORY,
  listFiles,
  readFile,
} from './testing/nativeFiles'

registerDynamicLanguage({ kotlin, swift })

/** tree-sitter wraps unexpected text in an ERROR node, and inserts a missing token as an empty one. */
function findErrorLines(node): number[] {
  const isError = node.kind() === 'ERROR' || node.text() === ''
  return isError ? [node.range().start.line + 1] : node.children().flatMap(findErrorLines)
}

function findSyntaxErrors(language: string, source: string): number[] {
  return findErrorLines(parse(language, source).root())
}

describe.each([
  { language: 'swift', filePaths: listFiles(IOS_SOURCE_DIRECTORY, /\.swift$/) },
  { language: 'kotlin', filePaths: listFiles(ANDROID_SOURCE_DIRECTORY, /\.kt$/) },
])('the $language parser', ({ language, filePaths }) => {
  it.each(filePaths)('accepts %s', (filePath) => {
    expect(findSyntaxErrors(language, readFile(filePath))).toEqual([])
  })

  it('rejects a file that lacks its last brace', () => {
    const source = readFile(filePaths[0]).replace(/}\s*$/, '')

    expect(findSyntaxErrors(language, source)).not.toEqual([])
  })
})

it.each([
  ...listFiles(IOS_SOURCE_DIRECTORY, /\.(plist|xcprivacy)$/),
  ...listFiles('ios/Levare.xcodeproj/xcshareddata', /\.xcscheme$/),
  ...listFiles(ANDROID_SOURCE_DIRECTORY, /\.xml$/),
])('%s is well-formed XML', (filePath) => {
  expect(XMLValidator.validate(readFile(filePath))).toBe(true)
})
