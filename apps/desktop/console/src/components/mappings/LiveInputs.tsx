import { useTranslation } from 'react-i18next'
import { useHostState } from '../../stores/consoleStore'
import { Section } from '../ui/Section'
import { AttitudeIndicator } from './AttitudeIndicator'
import { AxisMeter } from './AxisMeter'

const METER_GROUPS = [
  { axes: ['pitch', 'roll', 'yaw'], fullScale: 1, unit: '' },
  { axes: ['x', 'y', 'z'], fullScale: 0.5, unit: ' m' },
  { axes: ['ax', 'ay', 'az'], fullScale: 2, unit: ' g' },
] as const

export function LiveInputs() {
  const { t } = useTranslation()
  const isStreaming = useHostState((state) => state.motion.deviceName !== null)

  return (
    <div className="sticky top-8">
      <Section
        title={t('mappings.live')}
        footnote={isStreaming ? undefined : t('mappings.liveHint')}
      >
        <AttitudeIndicator />
        {METER_GROUPS.map(({ axes, ...scale }) => (
          <div key={scale.unit}>
            {axes.map((axis) => (
              <AxisMeter key={axis} axis={axis} {...scale} />
            ))}
          </div>
        ))}
      </Section>
    </div>
  )
}
