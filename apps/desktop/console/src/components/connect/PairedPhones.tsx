import type { PairedPhone } from '@levare/desktop/src/server/HostServer'
import { Smartphone } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { hostApi, trackRequest, useHostState } from '../../stores/consoleStore'
import { Badge } from '../ui/Badge'
import { Button } from '../ui/Button'
import { ConfirmDialog } from '../ui/ConfirmDialog'
import { Section } from '../ui/Section'

export function PairedPhones() {
  const { t } = useTranslation()
  const phones = useHostState((state) => state.phones)
  const [phoneToRevoke, setPhoneToRevoke] = useState<PairedPhone>()

  return (
    <Section title={t('connect.phones')}>
      {phones.length === 0 ? (
        <p className="panel-row rounded-list border border-dashed border-textSubtle py-5 text-textMuted">
          <Smartphone size={22} />
          {t('connect.noPhones')}
        </p>
      ) : (
        <ul className="panel">
          {phones.map((phone) => (
            <li key={phone.id} className="panel-row flex-wrap py-3">
              <Smartphone className="size-10 rounded-control bg-surfaceVariant p-2.5" />
              <div className="min-w-0 grow basis-48">
                <p className="type-bodyEmphasis wrap-anywhere">{phone.name}</p>
                <p className="type-detail text-textMuted">
                  {t('connect.pairedAt', { date: new Date(phone.pairedAt) })}
                </p>
              </div>
              <div className="flex items-center justify-between gap-3 @max-xl:w-full">
                <Badge tone={phone.isConnected ? 'success' : 'neutral'}>
                  {phone.isConnected ? t('status.connected') : t('status.offline')}
                </Badge>
                <Button variant="dangerOutline" onClick={() => setPhoneToRevoke(phone)}>
                  {t('connect.revoke')}
                </Button>
              </div>
            </li>
          ))}
        </ul>
      )}
      {phoneToRevoke && (
        <ConfirmDialog
          title={t('connect.revokeTitle', { name: phoneToRevoke.name })}
          message={t('connect.revokeMessage')}
          confirmLabel={t('connect.revoke')}
          onConfirm={() => trackRequest(hostApi.revokePhone.mutate(phoneToRevoke.id))}
          onClose={() => setPhoneToRevoke(undefined)}
        />
      )}
    </Section>
  )
}
