import { mkdirSync, symlinkSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { createTemporaryDirectory } from '../testing/temporaryDirectory'
import { listDirectory } from './listDirectory'

const directory = path.join(createTemporaryDirectory(), 'Film Cues')

beforeAll(() => {
  mkdirSync(directory)
  for (const name of ['Cue 10', 'Cue 2', '.cache']) mkdirSync(path.join(directory, name))
  for (const name of ['Reel.ardour', 'Reel.ardour.bak'])
    writeFileSync(path.join(directory, name), '')
  symlinkSync(path.join(directory, 'Cue 2'), path.join(directory, 'Link'))
  symlinkSync(path.join(directory, 'absent'), path.join(directory, 'Broken link'))
})

it('lists projects, then visible directories in natural order', async () => {
  const { entries } = await listDirectory(directory)

  expect(entries.map(({ name }) => name)).toEqual(['Reel.ardour', 'Cue 2', 'Cue 10', 'Link'])
})

it('lists the directory of a file', async () => {
  expect(await listDirectory(path.join(directory, 'Reel.ardour'))).toMatchObject({ directory })
})

it('accepts a path pasted with quotes and spaces', async () => {
  expect(await listDirectory(` "${directory}/" `)).toMatchObject({ directory })
})

it('accepts a path copied from a terminal, with escaped spaces', async () => {
  expect(await listDirectory(directory.replaceAll(' ', '\\ '))).toMatchObject({ directory })
})

it('accepts a file URL', async () => {
  expect(await listDirectory(pathToFileURL(directory).href)).toMatchObject({ directory })
})

it('reports a path that does not exist', async () => {
  expect(await listDirectory(path.join(directory, 'absent'))).toEqual({ error: 'notFound' })
})
