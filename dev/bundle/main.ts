import { buildBundle } from './buildBundle'
import { findBundleErrors } from './findBundleErrors'

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`
}

for (const platform of ['ios', 'android'] as const) {
  const bundle = buildBundle(platform)
  const javaScriptSize = formatMegabytes(bundle.javaScriptBytes)
  const bytecodeSize = formatMegabytes(bundle.bytecodeBytes)
  console.log(`${platform}: ${javaScriptSize} of JavaScript, ${bytecodeSize} of Hermes bytecode`)

  for (const error of findBundleErrors(bundle)) {
    console.error(error)
    process.exitCode = 1
  }
}
