import path from 'node:path'
import type { Bundle } from './buildBundle'

const MAX_JAVASCRIPT_BYTES = 4_500_000

export function findBundleErrors({ platform, javaScriptBytes, modulePaths }: Bundle): string[] {
  const errors = modulePaths
    .filter((modulePath) => modulePath.startsWith(`dev${path.sep}`))
    .map((modulePath) => `The ${platform} bundle contains the dev module ${modulePath}`)

  if (javaScriptBytes > MAX_JAVASCRIPT_BYTES) {
    errors.push(
      `The ${platform} bundle has ${javaScriptBytes} bytes of JavaScript; the limit is ${MAX_JAVASCRIPT_BYTES}`,
    )
  }
  return errors
}
