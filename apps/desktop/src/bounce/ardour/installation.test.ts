import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { createTemporaryDirectory } from '../../testing/temporaryDirectory'
import { chooseInstallation, findInstallations } from './installation'

function createInstallationRoot(luaTool: string) {
  const root = createTemporaryDirectory()
  mkdirSync(path.dirname(path.join(root, luaTool)), { recursive: true })
  writeFileSync(path.join(root, luaTool), '')
  return {
    root,
    locations: { binaryDirectories: [path.join(root, 'bin')], applicationDirectories: [root] },
  }
}

it.each([
  ['bin/ardour7-lua', 7],
  ['Ardour9.app/Contents/MacOS/ardour9-lua', 9],
  ['Ardour-8.12.0/bin/ardour8-lua', 8],
  ['Ardour10/bin/ardour10-lua.exe', 10],
])('finds %s', async (luaTool, majorVersion) => {
  const { root, locations } = createInstallationRoot(luaTool)

  const installations = await findInstallations(locations)

  expect(installations).toEqual([{ majorVersion, command: [path.join(root, luaTool)] }])
})

it('ignores Ardour 6', async () => {
  const { locations } = createInstallationRoot('bin/ardour6-lua')

  expect(await findInstallations(locations)).toEqual([])
})

it.each([
  [8, 8],
  [7, 10],
  [undefined, 10],
])(
  'among Ardour 8, 9 and 10, exports a project of version %p with %i',
  (projectVersion, expected) => {
    const installations = [8, 10, 9].map((majorVersion) => ({ majorVersion }))

    expect(chooseInstallation(installations, projectVersion).majorVersion).toBe(expected)
  },
)
