import { ArrowUpRight, Check, FolderOpen } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { hostApi, trackRequest } from '../../stores/consoleStore'
import { FieldError } from '../ui/FieldError'

export function OpenExportDirectory() {
  const { t } = useTranslation()
  const [reply, setReply] = useState<{ ok: boolean }>()
  const openDirectory = () => trackRequest(hostApi.openExportDirectory.mutate().then(setReply))

  return (
    <div className="flex flex-col gap-2">
      <div className="panel">
        <button
          type="button"
          className="panel-row pressable type-bodyEmphasis"
          onClick={openDirectory}
        >
          <FolderOpen className="w-6.5 text-primary" size={22} />
          <span className="flex-1">{t('bouncer.openDirectory')}</span>
          {reply?.ok ? (
            <Check size={18} className="text-success" />
          ) : (
            <ArrowUpRight size={18} className="text-textMuted" />
          )}
        </button>
      </div>
      {reply?.ok === false && <FieldError>{t('bouncer.openFailed')}</FieldError>}
    </div>
  )
}
