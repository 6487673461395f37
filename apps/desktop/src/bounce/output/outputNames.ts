import type { ValidationResult } from '../bounceEngine'
import { renderFileName } from '../fileNamePattern'

type Options = {
  pattern: string
  projectName: string
  stemNames: string[]
  /** The contents of the export directory. */
  existingNames: string[]
}

/** Returns a name for each stem. All carry the version after the highest that any of them has. */
export function chooseOutputNames(options: Options): string[] {
  const { pattern, projectName: project, stemNames, existingNames } = options
  const date = new Date()
  const renderNames = (version: number) =>
    stemNames.map((stem, index) =>
      renderFileName(pattern, { project, stem, number: index + 1, date, version }),
    )

  const existingKeys = new Set(existingNames.map(getComparisonKey))
  const candidateVersions = new Set([1, ...existingNames.map(parseVersion)])
  const usedVersions = [...candidateVersions].filter((version) =>
    renderNames(version).some((name) => existingKeys.has(getComparisonKey(name))),
  )
  return renderNames(Math.max(0, ...usedVersions) + 1)
}

export function checkOutputNames(stemNames: string[], fileNames: string[]): ValidationResult {
  const stemNamesByKey = new Map<string, string>()
  for (const [index, fileName] of fileNames.entries()) {
    const key = getComparisonKey(fileName)
    const firstName = stemNamesByKey.get(key)
    const secondName = stemNames[index] ?? ''
    if (firstName !== undefined) {
      const params = { firstName, secondName, fileName }
      return { id: 'outputNames', status: 'fail', code: 'outputNameCollision', params }
    }
    stemNamesByKey.set(key, secondName)
  }
  return { id: 'outputNames', status: 'pass' }
}

/** The file systems of macOS and Windows ignore case, and macOS also ignores normalization. */
function getComparisonKey(fileName: string): string {
  return fileName.normalize('NFC').toLowerCase()
}

function parseVersion(fileName: string): number {
  return Number(/_v(\d{1,9})\.wav$/i.exec(fileName)?.[1] ?? 1)
}
