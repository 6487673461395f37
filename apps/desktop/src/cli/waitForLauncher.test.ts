import { startProcess } from '../testing/processes'
import { waitForLauncher } from './waitForLauncher'

it('rejects when the launcher exits with an error', async () => {
  const launcher = startProcess([process.execPath, '--eval', 'process.exit(3)'])

  await expect(waitForLauncher(launcher.child, 60_000)).rejects.toThrow('exited with 3')
})

it('resolves while the launcher keeps running', async () => {
  const launcher = startProcess([process.execPath, '--eval', 'process.stdin.resume()'])

  await waitForLauncher(launcher.child, 1)

  expect(launcher.child.exitCode).toBeNull()
  await launcher.stop()
})
