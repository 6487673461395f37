import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { createTemporaryDirectory } from '../testing/temporaryDirectory'
import { createSettingsStore } from './settingsStore'
import version1 from './testing/settings-v1.json'

let directory
let filePath

beforeEach(() => {
  directory = createTemporaryDirectory()
  filePath = path.join(directory, 'settings.json')
})

it('opens a version 1 file whole', () => {
  writeFileSync(filePath, JSON.stringify(version1))

  expect(createSettingsStore(directory).getSettings()).toEqual(version1)
})

it('opens a file that an editor saved with a byte order mark', () => {
  writeFileSync(filePath, `\uFEFF${JSON.stringify(version1)}`)

  expect(createSettingsStore(directory).getSettings()).toEqual(version1)
})

it('creates a missing data directory', async () => {
  const dataDirectory = path.join(directory, 'new', 'Levare')
  const store = createSettingsStore(dataDirectory)

  await store.saveSettings()

  expect(createSettingsStore(dataDirectory).getSettings()).toEqual(store.getSettings())
})

it('saves the last of several quick changes', async () => {
  const store = createSettingsStore(directory)

  store.updateSettings({ preferences: { ...version1.preferences, locale: 'de' } })
  store.updateSettings({ preferences: { ...version1.preferences, locale: 'en' } })
  await store.saveSettings()

  expect(createSettingsStore(directory).getSettings().preferences.locale).toBe('en')
})

it.each([
  ['truncated', '{"version": 1, "hos'],
  ['empty', ''],
  ['of a newer version', JSON.stringify({ ...version1, version: 2 })],
])('keeps a file that is %s', async (_description, text) => {
  writeFileSync(filePath, text)

  const store = createSettingsStore(directory)
  await store.saveSettings()

  expect(readFileSync(store.getStorageState().backupPath, 'utf8')).toBe(text)
})

it('reports the error code of a failed write', async () => {
  const store = createSettingsStore(directory)
  mkdirSync(filePath)

  await store.saveSettings()

  expect(store.getStorageState().saveErrorCode).toMatch(/^E[A-Z]+$/)
})

it('writes the changes of a failed write on the next attempt', async () => {
  const store = createSettingsStore(directory)
  mkdirSync(filePath)
  store.updateSettings(version1)
  await store.saveSettings()

  rmSync(filePath, { recursive: true })
  await store.saveSettings()

  expect(createSettingsStore(directory).getSettings()).toEqual(version1)
})
