import { formatRemainingTime, formatTime } from '@levare/shared/job'
import type { BounceJob } from '@levare/shared/protocol'
import { spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { useCurrentTime } from '../../hooks/useCurrentTime'
import { Text } from '../ui/Text'
import { RoundBar } from './RoundBar'

type Props = { job: BounceJob }

const REFRESH_INTERVAL_MS = 5_000

function RemainingTime({ finishAtMs }: { finishAtMs: number }) {
  const { t } = useTranslation()
  const remainingMs = finishAtMs - useCurrentTime(REFRESH_INTERVAL_MS)

  return (
    <Text variant="detail" color="textMuted">
      {formatRemainingTime(t, remainingMs)}
    </Text>
  )
}

export function JobProgress({ job }: Props) {
  const { t, i18n } = useTranslation()
  const isCurrent = useAppStore('bounce', (state) => state.isCurrent)
  const finishAtMs = useAppStore('bounce', (state) => state.estimatedFinishAtMs)

  return (
    <View style={styles.progress}>
      <RoundBar job={job} color={isCurrent ? 'primary' : 'textSubtle'} />
      <View style={styles.times}>
        {job.startedAt !== undefined && (
          <Text variant="detail" color="textMuted">
            {t('job.progress.started', { time: formatTime(job.startedAt, i18n.language) })}
          </Text>
        )}
        {isCurrent && finishAtMs !== null && <RemainingTime finishAtMs={finishAtMs} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
})
