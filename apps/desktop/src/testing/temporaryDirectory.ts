import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const directories: string[] = []

afterAll(() => {
  directories.forEach((directory) => rmSync(directory, { recursive: true, force: true }))
})

/** Returns a new directory that is removed after the test file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'levare-test-'))
  directories.push(directory)
  return directory
}
