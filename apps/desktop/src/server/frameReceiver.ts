import { clearImmediate, setImmediate } from 'node:timers'
import { isControlFrame, type MotionFrame } from '@levare/shared/protocol'

type Options = {
  applyFrame: (frame: MotionFrame) => void
  sendPong: () => void
  /** Called for each frame that passes the `seq` check. */
  onFrame?: (frame: MotionFrame) => void
}

/**
 * Applies only the newest of the data frames that arrive in one turn of the event loop. After a
 * stall TCP delivers the whole backlog in order, and mapping all of it would replay an old gesture.
 */
export function createFrameReceiver({ applyFrame, sendPong, onFrame }: Options) {
  let lastSeq = -1
  let pendingFrame: MotionFrame | undefined
  let pendingPongCount = 0
  let immediate: NodeJS.Immediate | undefined

  function applyPendingFrame() {
    if (pendingFrame) applyFrame(pendingFrame)
    pendingFrame = undefined
  }

  function finishTurn() {
    immediate = undefined
    applyPendingFrame()
    // Phones cannot disable Nagle's algorithm, so their next frame waits for this one's TCP ACK.
    // A pong carries that ACK, which the system would otherwise delay.
    for (; pendingPongCount > 0; pendingPongCount--) sendPong()
  }

  function acceptFrame(frame: MotionFrame) {
    lastSeq = frame.seq
    onFrame?.(frame)
    if (isControlFrame(frame)) {
      applyPendingFrame()
      applyFrame(frame)
    } else {
      pendingFrame = frame
    }
  }

  /** With `hasArrivedAlone`, no newer frame is waiting, so `frame` is applied without delay. */
  function receiveFrame(frame: MotionFrame, hasArrivedAlone: boolean) {
    if (frame.seq > lastSeq) acceptFrame(frame)
    if (hasArrivedAlone) applyPendingFrame()
    pendingPongCount++
    immediate ??= setImmediate(finishTurn)
  }

  return {
    receiveFrame,
    /** Discards the pending frame. */
    close: () => clearImmediate(immediate),
  }
}
