import { translateBounceMessage, translateValidationLabel } from '@levare/shared/bounce-text'
import type { BounceJob, Validation } from '@levare/shared/protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { Icon } from '../ui/Icon'
import { ChevronDownIcon, ChevronUpIcon } from '../ui/icons'
import { List } from '../ui/List'
import { ListRow } from '../ui/ListRow'
import { Section } from '../ui/Section'
import { countValidations } from './jobText'
import { StatusTile } from './StatusTile'

type Props = { phase: BounceJob['phase'] }

// Pending and passed rows share a rank, so a row does not move when it passes.
const SORT_RANKS = { fail: 0, warn: 1, pending: 2, pass: 2 }

function ValidationRow({ validation }: { validation: Validation }) {
  const { t, i18n } = useTranslation()
  const label = translateValidationLabel(i18n, validation)
  const message = translateBounceMessage(i18n, validation)

  return (
    <ListRow
      aria-label={[t(`bouncer.validations.statuses.${validation.status}`), label, message]
        .filter(Boolean)
        .join(', ')}
      leading={<StatusTile status={validation.status} />}
      title={label}
      detail={message}
    />
  )
}

export function ValidationsSection({ phase }: Props) {
  const { t } = useTranslation()
  const validations = useAppStore('bounce', (state) => state.validations)
  const [isExpanded, setIsExpanded] = useState(false)

  if (validations.length === 0) return null
  const sortedValidations = [...validations].sort(
    (a, b) => SORT_RANKS[a.status] - SORT_RANKS[b.status],
  )
  const rows = sortedValidations.map((validation) => (
    <ValidationRow key={validation.id} validation={validation} />
  ))

  if (phase === 'preflightRunning' || phase === 'preflightFailed') {
    return (
      <Section title={t('bouncer.validations.title')}>
        <List>{rows}</List>
      </Section>
    )
  }

  // Warnings stay in view where they bear on the next step: starting the run, or using its files.
  const collapsedRowCount =
    phase === 'preflightPassed' || phase === 'completed' ? countValidations(validations, 'warn') : 0
  const unresolved = sortedValidations.find(
    ({ status }) => status === 'fail' || status === 'pending',
  )
  const summary = (['pass', 'warn', 'fail'] as const)
    .map((status) => ({ status, count: countValidations(validations, status) }))
    .filter(({ count }) => count > 0)
    .map(({ status, count }) => t(`bouncer.validations.counts.${status}`, { count }))
    .join(', ')

  return (
    <List>
      <ListRow
        aria-expanded={isExpanded}
        leading={<StatusTile status={unresolved?.status ?? 'pass'} />}
        title={t('bouncer.validations.title')}
        value={summary}
        trailing={<Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} color="textSubtle" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded ? rows : rows.slice(0, collapsedRowCount)}
    </List>
  )
}
