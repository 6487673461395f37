import { getJobDetail, getJobHeadline, getJobStage, phaseColors } from '@levare/shared/job'
import { isRunningPhase, type BounceJob } from '@levare/shared/protocol'
import { spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { BracketFrame } from '../ui/BracketFrame'
import { StatusBadge } from '../ui/StatusBadge'
import { Text } from '../ui/Text'
import { JobProgress } from './JobProgress'
import { ProjectLine } from './ProjectLine'

type Props = { job: BounceJob }

export function JobSummary({ job }: Props) {
  const { t, i18n } = useTranslation()
  const { validations, routing, isCurrent } = useAppStore('bounce', (state) => state)
  const isRunning = isRunningPhase(job.phase)
  const detail = getJobDetail(i18n, job, validations, routing?.outputs.length ?? job.roundCount)

  return (
    <BracketFrame color={isCurrent ? phaseColors[job.phase] : 'textSubtle'} style={styles.frame}>
      {!isCurrent && (
        <View style={styles.outOfDate}>
          <StatusBadge label={t('job.summary.outOfDate')} color="warning" />
        </View>
      )}
      <Text variant="sectionLabel" color="textMuted">
        {getJobStage(t, job)}
      </Text>
      <View style={styles.headlineRow}>
        <Text role="heading" variant="heading" style={styles.headline}>
          {getJobHeadline(t, job, validations)}
        </Text>
        {isRunning && (
          <Text variant="display">
            {Math.floor(job.percent)}
            <Text variant="heading">%</Text>
          </Text>
        )}
      </View>
      {isRunning && <JobProgress job={job} />}
      {detail !== undefined && (
        <Text variant="detail" color="textMuted">
          {detail}
        </Text>
      )}
      {job.projectName !== undefined && (
        <ProjectLine name={job.projectName} savedAt={job.projectSavedAt} />
      )}
    </BracketFrame>
  )
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  outOfDate: { alignItems: 'flex-start', paddingBottom: spacing.xs },
  headlineRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  headline: { flex: 1 },
})
