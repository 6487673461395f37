import { Platform, type EventSubscription } from 'react-native'
import type { ArSample, ArTracker, Quaternion } from '../motionSources'
import type { NativeArPose, Spec as NativeArTracker } from '../specs/NativeArTracker'
import { getMonotonicTimeMs } from './getMonotonicTimeMs'

export function createArTracker(nativeTracker: NativeArTracker): ArTracker {
  let subscriptions: EventSubscription[] = []

  function removeSubscriptions() {
    subscriptions.forEach((subscription) => subscription.remove())
    subscriptions = []
  }

  return {
    requiresDisclosure: Platform.OS === 'android',
    isSupported: () => nativeTracker.isSupported(),
    start(listener) {
      removeSubscriptions()
      subscriptions = [
        nativeTracker.onPose((pose) => listener.onSample(convertPose(pose))),
        nativeTracker.onFailure(({ reason }) => listener.onFailure(reason)),
      ]
      nativeTracker.start()
    },
    stop() {
      removeSubscriptions()
      nativeTracker.stop()
    },
  }
}

function convertPose({ x, y, z, qx, qy, qz, qw, tracking }: NativeArPose): ArSample {
  const rotation = { x: qx, y: qy, z: qz, w: qw }
  return {
    timestampMs: getMonotonicTimeMs(),
    position: { x, y, z },
    orientation: Platform.OS === 'ios' ? rotateToPortraitFrame(rotation) : rotation,
    tracking,
  }
}

/**
 * ARKit's camera frame has x toward the phone's bottom edge and y toward its right edge.
 * Multiplying from the right by a +90° rotation about z gives the phone's frame.
 */
function rotateToPortraitFrame({ x, y, z, w }: Quaternion): Quaternion {
  return {
    x: (x + y) * Math.SQRT1_2,
    y: (y - x) * Math.SQRT1_2,
    z: (z + w) * Math.SQRT1_2,
    w: (w - z) * Math.SQRT1_2,
  }
}
