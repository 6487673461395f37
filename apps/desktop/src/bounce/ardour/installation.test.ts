import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { createTemporaryDirectory } from '../testing/temporaryDirectory'
import { chooseInstallation, findInstallations } from './installation'

it.each([
  ['bin/ardour7-export', 'bin/ardour7-lua', 7],
  ['Ardour9.app/Contents/MacOS/ardour9-export', 'Ardour9.app/Contents/MacOS/ardour9-lua', 9],
  ['Ardour-8.12.0/bin/ardour8-export', 'Ardour-8.12.0/bin/ardour8-lua', 8],
  ['Ardour10/bin/ardour10-export.exe', 'Ardour10/bin/ardour10-lua.exe', 10],
])('finds %s', async (exporter, luaTool, majorVersion) => {
  const root = createTemporaryDirectory()
  mkdirSync(path.dirname(path.join(root, exporter)), { recursive: true })
  writeFileSync(path.join(root, exporter), '')

  const installations = await findInstallations({
    binaryDirectories: [path.join(root, 'bin')],
    applicationDirectories: [root],
  })

  expect(installations).toEqual([
    {
      majorVersion,
      exportCommand: [path.join(root, exporter)],
      luaCommand: [path.join(root, luaTool)],
    },
  ])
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
