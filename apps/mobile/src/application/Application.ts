import type { i18n } from 'i18next'
import type { Stores } from '../stores/Stores'

export type NavigationTarget = 'Connect' | 'Bouncer'

/** The running app without its UI. */
export type Application = {
  stores: Stores
  i18n: i18n
  /** Resolves once storage has loaded or failed, the language is set and auto-connect has begun. */
  ready: Promise<void>
  /** A request made while there is no subscriber, as in a cold start, goes to the next one. */
  subscribeToNavigation: (listener: (target: NavigationTarget) => void) => () => void
  /** Closes the sockets, stops the sensors and clears every timer. */
  dispose: () => void
}
