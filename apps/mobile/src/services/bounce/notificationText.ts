import { translateBounceMessage } from '@levare/shared/bounce-text'
import { formatTime } from '@levare/shared/job'
import type { BounceJob } from '@levare/shared/protocol'
import type { i18n as I18n } from 'i18next'
import type { BackgroundTaskProgress } from '../../device/background'
import type { JobOutcome, Milestone } from './milestones'

type NotificationText = { title: string; body: string }

function describeJob(i18n: I18n, { kind, projectName }: BounceJob): string {
  return [i18n.t(`job.kinds.${kind}`), projectName].filter(Boolean).join(' · ')
}

function describeOutcome(i18n: I18n, job: BounceJob, outcome: JobOutcome): NotificationText {
  const hostMessage = outcome === 'error' ? translateBounceMessage(i18n, job) : undefined
  return {
    title: i18n.t(`notifications.outcome.${outcome}.title`),
    body: hostMessage || i18n.t(`notifications.outcome.${outcome}.body`),
  }
}

export function describeMilestone(i18n: I18n, milestone: Milestone): NotificationText {
  const { job, stage } = milestone
  if (milestone.type === 'ended') return describeOutcome(i18n, job, milestone.outcome)
  if (milestone.type === 'started') {
    return { title: i18n.t(`notifications.started.${stage}`), body: describeJob(i18n, job) }
  }

  const { firstRound, lastRound } = milestone
  const { roundCount } = job
  return {
    title:
      firstRound === lastRound
        ? i18n.t('notifications.roundCompleted', { round: lastRound, roundCount })
        : i18n.t('notifications.roundsCompleted', { firstRound, lastRound, roundCount }),
    body: `${i18n.t(`notifications.stage.${stage}`)} · ${describeJob(i18n, job)}`,
  }
}

export function describeProgress(i18n: I18n, job: BounceJob): BackgroundTaskProgress {
  const { phase, roundIndex, roundCount } = job
  return {
    title: i18n.t(`notifications.running.${phase === 'runRunning' ? 'run' : 'preflight'}`),
    body:
      roundIndex > 0
        ? i18n.t('job.summary.round', { roundIndex, roundCount })
        : describeJob(i18n, job),
    percent: Math.round(job.percent),
  }
}

export function describeConnectionLoss(i18n: I18n): NotificationText {
  return {
    title: i18n.t('notifications.connectionLost.title'),
    body: i18n.t('notifications.connectionLost.body'),
  }
}

export function describeEstimate(i18n: I18n, finishAtMs: number | null): NotificationText {
  const title = i18n.t('notifications.estimate.title')
  if (finishAtMs === null) return { title, body: i18n.t('notifications.estimate.bodyWithoutTime') }

  return {
    title,
    body: i18n.t('notifications.estimate.body', { time: formatTime(finishAtMs, i18n.language) }),
  }
}
