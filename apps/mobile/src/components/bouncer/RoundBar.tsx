import { getSegmentFills } from '@levare/shared/job'
import type { BounceJob } from '@levare/shared/protocol'
import { spacing, type ColorToken } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { SHORT_TRANSITION } from '../../theme/animation'
import { createThemedStyles } from '../../theme/styles'
import { useColors } from '../../theme/useColors'

type Props = { job: BounceJob; color: ColorToken }

function Segment({ fill, color }: { fill: number; color: ColorToken }) {
  const styles = useStyles()
  const colors = useColors()
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(fill, SHORT_TRANSITION) }],
  }))

  return (
    <View style={styles.segment}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  )
}

export function RoundBar({ job, color }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('job.progress.label')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(job.percent)}
      style={styles.bar}
    >
      {getSegmentFills(job).map((fill, index) => (
        <Segment key={index} fill={fill} color={color} />
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  bar: { height: 18, flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, overflow: 'hidden', borderRadius: 2, backgroundColor: colors.surfaceVariant },
  fill: { flex: 1, transformOrigin: 'left' },
}))
