import type { BackgroundTask } from '../background'
import type { Spec as NativeBackgroundTask } from '../specs/NativeBackgroundTaskIOS'

export function createIosBackgroundTask(nativeTask: NativeBackgroundTask): BackgroundTask {
  return {
    canBeSuspended: true,
    start({ title, body, percent }, { isUserInitiated }) {
      nativeTask.begin()
      nativeTask.setProgress(title, body, percent)
      // Apple permits continued processing only in response to the user's own action.
      if (isUserInitiated) nativeTask.requestContinuedProcessing()
      return Promise.resolve()
    },
    update({ title, body, percent }) {
      nativeTask.setProgress(title, body, percent)
      return Promise.resolve()
    },
    stop({ isSuccess }) {
      nativeTask.end(isSuccess)
      return Promise.resolve()
    },
  }
}
