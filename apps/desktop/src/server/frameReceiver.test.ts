import { createSensorFrame } from '../mapping/testing/frames'
import { createFrameReceiver } from './frameReceiver'

it('applies a frame that arrived alone without waiting for the event loop', () => {
  const applyFrame = jest.fn()
  const receiver = createFrameReceiver({ applyFrame, sendPong: () => {} })
  const frame = { ...createSensorFrame(), seq: 0, t: 0 }

  receiver.receiveFrame(frame, true)

  expect(applyFrame.mock.calls).toEqual([[frame]])
})
