import { bounceKindSchema } from '@levare/shared/protocol'
import { FolderSearch } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { usePreferences } from '../../stores/consoleStore'
import { BracketFrame } from '../ui/BracketFrame'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'

type Props = { onChooseProject: () => void }

export function IdleSummary({ onChooseProject }: Props) {
  const { t } = useTranslation()
  const { projectFile } = usePreferences().bounce

  if (projectFile) {
    return (
      <BracketFrame className="min-h-40 content-center">
        <p className="type-sectionLabel mb-1 text-textMuted">{t('job.stages.none')}</p>
        <h2 className="type-heading">{t('job.summary.idle')}</h2>
        <p className="type-detail mt-1 text-textMuted">{t('job.summary.idleDetail')}</p>
        <dl className="mt-4 grid gap-4 @md:grid-cols-2">
          {bounceKindSchema.options.map((kind) => (
            <div key={kind}>
              <dt className="type-control">{t(`job.kinds.${kind}`)}</dt>
              <dd className="type-detail text-textMuted">{t(`job.kindDescriptions.${kind}`)}</dd>
            </div>
          ))}
        </dl>
      </BracketFrame>
    )
  }
  return (
    <EmptyState title={t('bouncer.noProjectTitle')} description={t('bouncer.noProjectDescription')}>
      <Button variant="primary" icon={FolderSearch} onClick={onChooseProject}>
        {t('bounceSetup.projectFile.choose')}
      </Button>
    </EmptyState>
  )
}
