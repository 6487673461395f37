import { isRunningPhase } from '@levare/shared/protocol'
import type { BounceController } from '../bounceController'

/** Returns the job as a newly connected phone would see it. */
export function getJobView(controller: BounceController) {
  const getPayloads = (type: string) =>
    controller
      .getSnapshot()
      .filter((update) => update.type === type)
      .map(({ payload }) => payload)
  return {
    state: getPayloads('bounce.state')[0],
    validations: getPayloads('bounce.validation'),
    routing: getPayloads('bounce.routing')[0],
  }
}

/** Resolves with the next published state that satisfies `predicate`. */
export function waitForJobState(controller: BounceController, predicate) {
  return new Promise((resolve) => {
    const unsubscribe = controller.subscribe(({ type, payload }) => {
      if (type !== 'bounce.state' || !predicate(payload)) return
      unsubscribe()
      resolve(payload)
    })
  })
}

export function waitForPhaseEnd(controller: BounceController) {
  return waitForJobState(controller, ({ phase }) => !isRunningPhase(phase))
}
