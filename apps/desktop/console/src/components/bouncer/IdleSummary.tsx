import { FolderSearch } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { usePreferences } from '../../stores/consoleStore'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'

type Props = { onChooseProject: () => void }

export function IdleSummary({ onChooseProject }: Props) {
  const { t } = useTranslation()
  const { projectFile } = usePreferences().bounce

  if (projectFile) {
    return <EmptyState title={t('bouncer.idleTitle')} description={t('bouncer.idleDescription')} />
  }
  return (
    <EmptyState title={t('bouncer.noProjectTitle')} description={t('bouncer.noProjectDescription')}>
      <Button variant="primary" icon={FolderSearch} onClick={onChooseProject}>
        {t('bounceSetup.projectFile.choose')}
      </Button>
    </EmptyState>
  )
}
