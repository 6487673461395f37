import { spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDecimalFormat } from '../../hooks/useDecimalFormat'
import { usePreference } from '../../hooks/usePreference'
import { MAX_SMOOTHING, SEND_RATES_HZ } from '../../stores/preferencesStore'
import { List } from '../ui/List'
import { Section } from '../ui/Section'
import { SegmentedControl } from '../ui/SegmentedControl'
import { Slider } from '../ui/Slider'
import { Text } from '../ui/Text'
import { ControlRow } from './ControlRow'

const SMOOTHING_STEP = 0.05

export function MotionSection() {
  const { t } = useTranslation()
  const [sendRateHz, setSendRateHz] = usePreference('sendRateHz')
  const [smoothing, setSmoothing] = usePreference('smoothing')
  const smoothingText = useDecimalFormat().format(smoothing)

  return (
    <Section title={t('settings.sections.motion')}>
      <List>
        <ControlRow title={t('settings.sendRate')}>
          <SegmentedControl
            label={t('settings.sendRate')}
            options={SEND_RATES_HZ.map((rateHz) => ({
              value: rateHz,
              label: t('settings.rateOption', { rateHz }),
            }))}
            value={sendRateHz}
            onChange={setSendRateHz}
          />
        </ControlRow>
        <ControlRow title={t('settings.smoothing')} value={smoothingText}>
          <View style={styles.slider}>
            <Slider
              label={t('settings.smoothing')}
              value={smoothing}
              valueText={smoothingText}
              maximum={MAX_SMOOTHING}
              step={SMOOTHING_STEP}
              onChange={setSmoothing}
            />
          </View>
          <View aria-hidden style={styles.rangeLabels}>
            <Text variant="detail" color="textMuted">
              {t('settings.smoothingMinimum')}
            </Text>
            <Text variant="detail" color="textMuted">
              {t('settings.smoothingMaximum')}
            </Text>
          </View>
        </ControlRow>
      </List>
    </Section>
  )
}

const styles = StyleSheet.create({
  // The slider's touch target is taller than its thumb.
  slider: { marginVertical: -spacing.md },
  rangeLabels: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'none' },
})
