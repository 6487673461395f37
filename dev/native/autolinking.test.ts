import { existsSync } from 'node:fs'
import path from 'node:path'
import { dependencies } from '@levare/mobile/package.json'
import { MOBILE_DIRECTORY, runPackageScript } from './testing/nativeFiles'

const config = JSON.parse(runPackageScript('react-native/cli.js', ['config']))

const nativeLibraries = Object.keys(dependencies).filter((name) =>
  existsSync(path.join(MOBILE_DIRECTORY, '../../node_modules', name, 'android')),
)

it('finds both native projects', () => {
  expect(config.project).toMatchObject({
    ios: { xcodeProject: { name: expect.stringMatching(/^Levare\./) } },
    android: { applicationId: 'app.levare.mobile', mainActivity: '.MainActivity' },
  })
})

it.each(nativeLibraries)('links %s on both platforms', (name) => {
  expect(config.dependencies[name].platforms).toMatchObject({
    ios: { podspecPath: expect.any(String) },
    android: { packageInstance: expect.any(String) },
  })
})
