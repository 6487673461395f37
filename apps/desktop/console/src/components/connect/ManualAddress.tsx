import type { HostEndpoint } from '@levare/desktop/src/console/consoleRouter'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { hostApi, trackRequest } from '../../stores/consoleStore'
import { Section } from '../ui/Section'

export function ManualAddress() {
  const { t } = useTranslation()
  const [endpoint, setEndpoint] = useState<HostEndpoint>()

  useEffect(() => {
    const loadEndpoint = () => trackRequest(hostApi.getEndpoint.query().then(setEndpoint))
    loadEndpoint()
    // The user may return from joining another network.
    window.addEventListener('focus', loadEndpoint)
    return () => window.removeEventListener('focus', loadEndpoint)
  }, [])

  const footnote = endpoint?.isLoopback ? t('connect.loopbackHint') : t('connect.manualHint')
  return (
    <Section title={t('connect.manual')} footnote={footnote}>
      <dl className="panel">
        <div className="panel-row justify-between">
          <dt>{t('connect.address')}</dt>
          <dd className="flex flex-col items-end gap-2">
            {endpoint?.addresses.length === 0 && (
              <span className="text-dangerText">{t('connect.noNetwork')}</span>
            )}
            {endpoint?.addresses.map((address) => (
              <span key={address} className="type-monoLarge select-all">
                {address}
              </span>
            ))}
          </dd>
        </div>
        <div className="panel-row justify-between">
          <dt>{t('connect.port')}</dt>
          <dd className="type-monoLarge select-all">{endpoint?.port}</dd>
        </div>
      </dl>
    </Section>
  )
}
