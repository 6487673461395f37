import { createIosBackgroundTask } from './createIosBackgroundTask'

const PROGRESS = { title: 'Bouncing', body: 'Round 2 of 4', percent: 40 }

function createFixture() {
  const nativeTask = {
    begin: jest.fn(),
    requestContinuedProcessing: jest.fn(),
    setProgress: jest.fn(),
    end: jest.fn(),
  }
  return { nativeTask, task: createIosBackgroundTask(nativeTask) }
}

it('requests continued processing for a job that the user started', async () => {
  const { task, nativeTask } = createFixture()

  await task.start(PROGRESS, { isUserInitiated: true })

  expect(nativeTask.setProgress).toHaveBeenCalledWith('Bouncing', 'Round 2 of 4', 40)
  expect(nativeTask.requestContinuedProcessing).toHaveBeenCalledTimes(1)
})

it('begins only a finite task for a job that was started on the host', async () => {
  const { task, nativeTask } = createFixture()

  await task.start(PROGRESS, { isUserInitiated: false })

  expect(nativeTask.begin).toHaveBeenCalledTimes(1)
  expect(nativeTask.requestContinuedProcessing).not.toHaveBeenCalled()
})

it("ends the task with the job's outcome", async () => {
  const { task, nativeTask } = createFixture()

  await task.stop({ isSuccess: false })

  expect(nativeTask.end).toHaveBeenCalledWith(false)
})
