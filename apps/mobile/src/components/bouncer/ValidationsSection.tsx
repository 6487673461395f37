import {
  countValidations,
  getOverallStatus,
  sortValidations,
  summarizeValidations,
} from '@levare/shared/job'
import { translateBounceMessage, translateValidationLabel } from '@levare/shared/bounce-text'
import type { BounceJob, Validation } from '@levare/shared/protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { useWindowClass } from '../../hooks/useWindowClass'
import { Icon } from '../ui/Icon'
import { ChevronDownIcon, ChevronUpIcon } from '../ui/icons'
import { List } from '../ui/List'
import { ListRow } from '../ui/ListRow'
import { Section } from '../ui/Section'
import { StatusTile } from './StatusTile'

type Props = { phase: BounceJob['phase'] }

function ValidationRow({ validation }: { validation: Validation }) {
  const { t, i18n } = useTranslation()
  const label = translateValidationLabel(i18n, validation)
  const message = translateBounceMessage(i18n, validation)

  return (
    <ListRow
      aria-label={[t(`job.statuses.${validation.status}`), label, message]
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
  const { hasSidebar } = useWindowClass()
  const [isExpanded, setIsExpanded] = useState(false)

  if (validations.length === 0) return null
  const rows = sortValidations(validations).map((validation) => (
    <ValidationRow key={validation.id} validation={validation} />
  ))

  if (hasSidebar || phase === 'preflightRunning' || phase === 'preflightFailed') {
    return (
      <Section title={t('job.validations.title')}>
        <List>{rows}</List>
      </Section>
    )
  }

  // Warnings stay in view where they bear on the next step: starting the run, or using its files.
  const collapsedRowCount =
    phase === 'preflightPassed' || phase === 'completed' ? countValidations(validations, 'warn') : 0

  return (
    <List>
      <ListRow
        aria-expanded={isExpanded}
        leading={<StatusTile status={getOverallStatus(validations)} />}
        title={t('job.validations.title')}
        value={summarizeValidations(t, validations)}
        trailing={<Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} color="textSubtle" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded ? rows : rows.slice(0, collapsedRowCount)}
    </List>
  )
}
