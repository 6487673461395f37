import type { ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'

/**
 * Rejects if the system's launcher, such as `xdg-open`, exits with an error. Some launchers run
 * for as long as the window that they opened, so running for `timeoutMs` counts as success.
 */
export async function waitForLauncher(launcher: ChildProcess, timeoutMs = 1_000): Promise<void> {
  if (launcher.exitCode === null) {
    await Promise.race([once(launcher, 'exit'), sleep(timeoutMs, undefined, { ref: false })])
  }
  if (launcher.exitCode) throw new Error(`${launcher.spawnfile} exited with ${launcher.exitCode}`)
}
