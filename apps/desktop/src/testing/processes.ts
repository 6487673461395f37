import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { resolvePackagePath } from '../resolvePackagePath'

/** The command line of the real entry point, on ports that the system assigns. */
export function getDesktopCommand(dataDirectory: string, bindAddress = '127.0.0.1'): string[] {
  const entryPoint = [process.execPath, resolvePackagePath('dist/main.js')]
  const ports = ['--port', '0', '--console-port', '0']
  return [...entryPoint, ...ports, '--bind', bindAddress, '--data-dir', dataDirectory, '--no-open']
}

export function startProcess([command, ...args]: string[], environment = {}) {
  const child = spawn(command, args, { env: { ...process.env, ...environment } })
  const output = { stdout: '', stderr: '' }
  child.stdout.on('data', (data) => (output.stdout += data))
  child.stderr.on('data', (data) => (output.stderr += data))
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }))

  /** Resolves with the match of `pattern`. Rejects if the process exits first. */
  async function waitForOutput(pattern: RegExp, stream: 'stdout' | 'stderr' = 'stdout') {
    while (!pattern.test(output[stream])) {
      const event = await Promise.race([once(child[stream], 'data'), exit])
      if ('exitCode' in event)
        throw new Error(`${command} exited before ${pattern}: ${output.stderr}`)
    }
    return pattern.exec(output[stream])
  }

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal)
    return exit
  }

  return { child, exit, waitForOutput, stop }
}

/** Waits until `desktopProcess` is ready, and returns what it printed for the user. */
export async function readPairingDetails(desktopProcess: ReturnType<typeof startProcess>) {
  const [, port, code] = await desktopProcess.waitForOutput(/, port (\d+).*Pairing code: (\d{6})/s)
  return { port: Number(port), code }
}
