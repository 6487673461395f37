import { RefreshCw } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { FullPageMessage } from './FullPageMessage'

export function RenderError() {
  const { t } = useTranslation()
  return (
    <FullPageMessage title={t('host.errorTitle')} description={t('host.errorDescription')}>
      <Button variant="primary" icon={RefreshCw} onClick={() => location.reload()}>
        {t('host.reload')}
      </Button>
    </FullPageMessage>
  )
}
