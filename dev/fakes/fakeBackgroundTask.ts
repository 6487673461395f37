import type { BackgroundTask, BackgroundTaskProgress } from '@levare/mobile/src/device/background'

/** `isSuccess` is set once the task has stopped. */
type TaskRecord = { isUserInitiated: boolean; isSuccess?: boolean }

type FakeBackgroundTask = BackgroundTask & {
  isHeld: () => boolean
  /** Null while no task is held. */
  getProgress: () => BackgroundTaskProgress | null
  /** One record for each started task. */
  history: TaskRecord[]
}

export function createFakeBackgroundTask({ canBeSuspended = false } = {}): FakeBackgroundTask {
  const history: TaskRecord[] = []
  let progress: BackgroundTaskProgress | null = null

  return {
    canBeSuspended,
    start(initialProgress, { isUserInitiated }) {
      progress = initialProgress
      history.push({ isUserInitiated })
      return Promise.resolve()
    },
    update(newProgress) {
      if (progress) progress = newProgress
      return Promise.resolve()
    },
    stop({ isSuccess }) {
      const record = history.at(-1)
      if (progress && record) record.isSuccess = isSuccess
      progress = null
      return Promise.resolve()
    },
    isHeld: () => progress !== null,
    getProgress: () => progress,
    history,
  }
}
