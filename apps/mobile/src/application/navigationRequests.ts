import { EventEmitter } from 'eventemitter3'
import type { NavigationTarget } from './Application'

/** Passes navigation requests to the UI, and keeps the latest one until the UI subscribes. */
export function createNavigationRequests() {
  const events = new EventEmitter<{ request: [NavigationTarget] }>()
  let undeliveredTarget: NavigationTarget | null = null

  function requestNavigation(target: NavigationTarget) {
    const hasListener = events.emit('request', target)
    undeliveredTarget = hasListener ? null : target
  }

  function subscribeToNavigation(listener: (target: NavigationTarget) => void) {
    events.on('request', listener)
    if (undeliveredTarget) requestNavigation(undeliveredTarget)
    return () => void events.off('request', listener)
  }

  return { requestNavigation, subscribeToNavigation }
}
