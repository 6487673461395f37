import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { createTemporaryDirectory } from '../../testing/temporaryDirectory'
import { checkDiskSpace, checkExportDirectory, publishOutput } from './exportDirectory'

it('accepts a directory that can be created, without creating it', async () => {
  const parent = createTemporaryDirectory()

  const result = await checkExportDirectory(path.join(parent, 'Stems', 'Reel 3'))

  expect(result.status).toBe('pass')
  expect(readdirSync(parent)).toEqual([])
})

it('refuses a directory below a file', async () => {
  const directory = path.join(__filename, 'Stems')

  const result = await checkExportDirectory(directory)

  expect(result).toMatchObject({ code: 'directoryNotWritable', params: { path: directory } })
})

it('states the required space when the disk is too small', async () => {
  const result = await checkDiskSpace(createTemporaryDirectory(), 1e20)

  expect(result).toMatchObject({ code: 'diskSpaceLow', params: { requiredMegabytes: 1e14 } })
})

it('does not publish over an existing file', async () => {
  const directory = createTemporaryDirectory()
  writeFileSync(path.join(directory, 'Brass.wav'), 'old')
  writeFileSync(path.join(directory, 'round.wav'), 'new')

  const result = publishOutput(path.join(directory, 'round.wav'), directory, 'Brass.wav')

  await expect(result).rejects.toThrow('outputExists')
  expect(readFileSync(path.join(directory, 'Brass.wav'), 'utf8')).toBe('old')
})
