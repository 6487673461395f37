import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { createKeepAwake } from './createKeepAwake'

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}))

function createHeldLock() {
  const appState = { subscribe: jest.fn() }
  const lock = createKeepAwake(appState)
  const [setForeground] = appState.subscribe.mock.lastCall
  lock.setHeld(true)
  jest.clearAllMocks()
  return { lock, setForeground }
}

it('lets the screen sleep when released', () => {
  const { lock } = createHeldLock()

  lock.setHeld(false)

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1)
})

it('reapplies a held lock on the return to the foreground', () => {
  const { setForeground } = createHeldLock()

  setForeground(true)

  expect(activateKeepAwake).toHaveBeenCalledTimes(1)
})

it('does not reapply a lock that was released in the background', () => {
  const { lock, setForeground } = createHeldLock()
  setForeground(false)
  lock.setHeld(false)

  setForeground(true)

  expect(activateKeepAwake).not.toHaveBeenCalled()
})
