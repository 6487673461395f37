import { clearImmediate, setImmediate } from 'node:timers'
import { isControlFrame, type MotionFrame } from '@levare/shared/protocol'

/**
 * Passes on only the newest of the data frames that arrive in one turn of the event loop. After a
 * stall TCP delivers the whole backlog in order, and mapping all of it would replay an old gesture.
 */
export function createFrameCoalescer(onFrame: (frame: MotionFrame) => void) {
  let pendingFrame: MotionFrame | undefined
  let immediate: NodeJS.Immediate | undefined

  function discardPendingFrame() {
    clearImmediate(immediate)
    immediate = undefined
    pendingFrame = undefined
  }

  function flushPendingFrame() {
    if (pendingFrame) onFrame(pendingFrame)
    discardPendingFrame()
  }

  function pushFrame(frame: MotionFrame) {
    if (isControlFrame(frame)) {
      flushPendingFrame()
      onFrame(frame)
    } else {
      pendingFrame = frame
      immediate ??= setImmediate(flushPendingFrame)
    }
  }

  return { pushFrame, discardPendingFrame }
}
