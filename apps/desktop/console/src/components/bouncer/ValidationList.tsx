import { translateBounceMessage, translateValidationLabel } from '@levare/shared/bounce-text'
import { getOverallStatus, sortValidations, summarizeValidations } from '@levare/shared/job'
import type { BounceJob } from '@levare/shared/protocol'
import { useTranslation } from 'react-i18next'
import { useHostState } from '../../stores/consoleStore'
import { Disclosure } from './Disclosure'
import { StatusTile } from './StatusTile'

type Props = { job: BounceJob }

export function ValidationList({ job: { phase } }: Props) {
  const { t, i18n } = useTranslation()
  const validations = useHostState((state) => state.validations)
  if (validations.length === 0) return null

  const isInitiallyOpen =
    phase !== 'runRunning' && validations.some(({ status }) => status !== 'pass')

  return (
    <Disclosure
      key={String(isInitiallyOpen)}
      icon={<StatusTile status={getOverallStatus(validations)} />}
      title={t('job.validations.title')}
      summary={summarizeValidations(t, validations)}
      isInitiallyOpen={isInitiallyOpen}
    >
      <ul className="divide-y-1 divide-divider">
        {sortValidations(validations).map((validation) => (
          <li key={validation.id} className="panel-row">
            <StatusTile status={validation.status} />
            <div className="wrap-anywhere">
              <p className="type-control">{translateValidationLabel(i18n, validation)}</p>
              <p className="type-detail text-textMuted">
                {translateBounceMessage(i18n, validation)}
              </p>
            </div>
          </li>
        ))}
      </ul>
    </Disclosure>
  )
}
