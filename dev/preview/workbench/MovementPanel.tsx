import type { FakeDeviceServices } from '../../fakes/createFakeDeviceServices'
import { CheckboxControl, Panel, RangeControl } from './controls'

type Props = { device: FakeDeviceServices }

export function MovementPanel({ device: { motionSensor, arTracker } }: Props) {
  function setAutoMoving(isAutoMoving: boolean) {
    motionSensor.setAutoMoving(isAutoMoving)
    arTracker.setAutoMoving(isAutoMoving)
  }

  return (
    <Panel title="Movement">
      <CheckboxControl label="Move gently by itself" isInitiallyChecked onChange={setAutoMoving} />
      <RangeControl
        label="Pitch"
        limit={120}
        onChange={(pitch) => motionSensor.setPose({ pitch })}
      />
      <RangeControl label="Roll" limit={120} onChange={(roll) => motionSensor.setPose({ roll })} />
      <RangeControl label="Yaw" limit={200} onChange={(yaw) => motionSensor.setPose({ yaw })} />
      <RangeControl label="Right (x)" limit={0.6} onChange={(x) => arTracker.setPosition({ x })} />
      <RangeControl label="Up (y)" limit={0.6} onChange={(y) => arTracker.setPosition({ y })} />
      <RangeControl label="Closer (z)" limit={0.6} onChange={(z) => arTracker.setPosition({ z })} />
    </Panel>
  )
}
