import { useTranslation } from 'react-i18next'
import { usePreference } from '../../hooks/usePreference'
import { ATTITUDE_AXES, type AttitudeAxis } from '../../theme/axes'
import { AxisShape } from '../ui/AxisShape'
import { List } from '../ui/List'
import { Section } from '../ui/Section'
import { SwitchRow } from '../ui/SwitchRow'

const PREFERENCE_KEYS = { pitch: 'invertPitch', roll: 'invertRoll', yaw: 'invertYaw' } as const

function InvertAxisRow({ axis }: { axis: AttitudeAxis }) {
  const { t } = useTranslation()
  const [isInverted, setIsInverted] = usePreference(PREFERENCE_KEYS[axis])
  const title = t(`common.axes.${axis}`)

  return (
    <SwitchRow
      leading={<AxisShape axis={axis} />}
      title={title}
      accessibilityLabel={t('settings.invertAxis', { axis: title })}
      isOn={isInverted}
      onChange={setIsInverted}
    />
  )
}

export function InvertAxesSection() {
  const { t } = useTranslation()

  return (
    <Section title={t('settings.sections.invert')} footnote={t('settings.invertHint')}>
      <List>
        {ATTITUDE_AXES.map((axis) => (
          <InvertAxisRow key={axis} axis={axis} />
        ))}
      </List>
    </Section>
  )
}
