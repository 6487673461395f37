import type { BounceMessage } from '@levare/shared/bounce-text'

export const FILE_NAME_TOKENS = ['{project}', '{stem}', '{number}', '{date}'] as const

/** Leaves room for the version suffix and the extension within the usual 255-byte limit. */
const MAX_BASE_NAME_BYTES = 240
const MAX_VALUE_BYTES = 100

const TOKEN_PATTERN = /\{[^{}]*\}/g

/** The characters that at least one of macOS, Windows and Linux forbids in a file name. */
export const RESERVED_CHARACTERS_PATTERN = /[<>:"/\\|?*\p{Cc}]/gu
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i

type FileNameValues = {
  project: string
  stem: string
  /** The round, from 1. */
  number: number
  date: Date
  /** Versions above 1 add a suffix such as `_v2`. */
  version?: number
}

/** Returns what is wrong with `pattern`, or `undefined` if it is valid. */
export function validateFileNamePattern(pattern: string): BounceMessage | undefined {
  const tokens: string[] = pattern.match(TOKEN_PATTERN) ?? []
  const token = tokens.find((candidate) => !parseToken(candidate))
  if (token) return { code: 'patternUnknownToken', params: { token } }

  const literalText = pattern.replace(TOKEN_PATTERN, '')
  const [character] =
    literalText.match(RESERVED_CHARACTERS_PATTERN) ?? literalText.match(/[{}]/) ?? []
  if (character) return { code: 'patternInvalidCharacter', params: { character } }

  const isUnique = tokens.map(parseToken).some((name) => name === '{stem}' || name === '{number}')
  return isUnique ? undefined : { code: 'patternMissingStem' }
}

/** Renders a valid `pattern` to a WAV file name that is safe on every platform. */
export function renderFileName(pattern: string, values: FileNameValues): string {
  const { project, stem, number, date, version = 1 } = values
  const replacements = {
    '{project}': sanitizeValue(project),
    '{stem}': sanitizeValue(stem),
    '{number}': padNumber(number),
    '{date}': [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padNumber).join('-'),
  }
  const baseName = pattern
    .trim()
    .replace(/\.wav$/i, '')
    .replace(TOKEN_PATTERN, (text) => {
      const token = parseToken(text)
      return token ? replacements[token] : text
    })
    .replace(/^[\s.-]+/, '')
    .replace(WINDOWS_DEVICE_NAME_PATTERN, '$1_')
    .normalize('NFC')
  const versionSuffix = version > 1 ? `_v${version}` : ''
  return `${truncateToBytes(baseName, MAX_BASE_NAME_BYTES)}${versionSuffix}.wav`
}

function parseToken(text: string) {
  const normalizedText = text.toLowerCase().replaceAll(' ', '')
  return FILE_NAME_TOKENS.find((token) => token === normalizedText)
}

function sanitizeValue(value: string): string {
  const safeValue = value
    .normalize('NFC')
    .replace(/[/\\|:]/g, '-')
    .replace(RESERVED_CHARACTERS_PATTERN, '')
    .replace(/^[\s.-]+/, '')
  return truncateToBytes(safeValue, MAX_VALUE_BYTES).replace(/[\s.]+$/, '') || 'Untitled'
}

function truncateToBytes(text: string, maxBytes: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxBytes))
  return text.slice(0, read)
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0')
}
