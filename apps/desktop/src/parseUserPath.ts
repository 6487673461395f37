import { homedir } from 'node:os'
import { fileURLToPath } from 'node:url'

/** Reads a path as people type or paste it: quoted, with `~`, with `\ ` for a space, or as a URL. */
export function parseUserPath(text: string): string {
  const unquotedText = text.trim().replace(/^(["'])(.*)\1$/, '$2')
  if (unquotedText.startsWith('file:///')) return fileURLToPath(unquotedText)

  const expandedText = unquotedText.replace(/^~(?=$|[/\\])/, () => homedir())
  const isPosixPath = expandedText.startsWith('/')
  return isPosixPath ? expandedText.replace(/\\(\W)/g, '$1') : expandedText
}
