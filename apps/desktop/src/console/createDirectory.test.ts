import { readdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { createTemporaryDirectory } from '../testing/temporaryDirectory'
import { createDirectory } from './createDirectory'

it('creates a directory without the outer spaces of its name', async () => {
  const parentDirectory = createTemporaryDirectory()

  await createDirectory(parentDirectory, ' Stems für Reel 2 ')

  expect(readdirSync(parentDirectory)).toEqual(['Stems für Reel 2'])
})

it('returns a directory that already exists', async () => {
  const directory = createTemporaryDirectory()

  const result = await createDirectory(path.dirname(directory), path.basename(directory))

  expect(result).toEqual({ directory })
})

it.each([
  ['  ', 'emptyName'],
  ['..', 'invalidName'],
  ['Reel 1/2', 'invalidName'],
])('refuses the name %j as %s', async (name, error) => {
  expect(await createDirectory(createTemporaryDirectory(), name)).toEqual({ error })
})

it('reports a name that a file has', async () => {
  const parentDirectory = createTemporaryDirectory()
  writeFileSync(path.join(parentDirectory, 'Stems'), '')

  expect(await createDirectory(parentDirectory, 'Stems')).toEqual({ error: 'notCreated' })
})
