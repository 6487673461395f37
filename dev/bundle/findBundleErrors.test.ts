import path from 'node:path'
import { findBundleErrors } from './findBundleErrors'

const bundle = { platform: 'ios', javaScriptBytes: 4_000_000, bytecodeBytes: 0, modulePaths: [] }

it('reports a module from dev/', () => {
  const modulePath = path.join('dev', 'fakes', 'sensor.ts')

  const errors = findBundleErrors({ ...bundle, modulePaths: [modulePath] })

  expect(errors).toEqual([expect.stringContaining(modulePath)])
})

it("accepts a library's own dev directory", () => {
  const modulePath = path.join('node_modules', 'library', 'dev', 'index.js')

  const errors = findBundleErrors({ ...bundle, modulePaths: [modulePath] })

  expect(errors).toEqual([])
})

it('reports JavaScript above 4.5 MB', () => {
  const errors = findBundleErrors({ ...bundle, javaScriptBytes: 4_500_001 })

  expect(errors).toEqual([expect.stringContaining('4500001 bytes')])
})
