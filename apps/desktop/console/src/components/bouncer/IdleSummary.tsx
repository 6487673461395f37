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
      <BracketFrame tone="neutral" className="min-h-40 content-center">
        <p className="type-sectionLabel mb-1 text-textMuted">{t('bouncer.noJob')}</p>
        <h2 className="type-heading">{t('bouncer.idleTitle')}</h2>
        <p className="type-detail mt-1 text-textMuted">{t('bouncer.idleDescription')}</p>
        <p className="type-detail mt-2 text-textSubtle">{t('bouncer.kindDescriptions')}</p>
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
