import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Outlet, ScrollRestoration } from 'react-router'
import { applyLocale } from '../../i18n/i18n'
import { useConsoleStore } from '../../stores/consoleStore'
import { FullPageMessage } from './FullPageMessage'
import { Navigation } from './Navigation'

export function ConsoleFrame() {
  const { t } = useTranslation()
  const isHostStopped = useConsoleStore((state) => state.isHostStopped)
  const isLoading = useConsoleStore((state) => state.host === null)
  const locale = useConsoleStore((state) => state.host?.preferences.locale ?? 'system')

  useEffect(() => applyLocale(locale), [locale])

  if (isHostStopped) {
    return (
      <FullPageMessage title={t('host.stoppedTitle')} description={t('host.stoppedDescription')}>
        <code className="command type-monoLarge">npm run desktop</code>
      </FullPageMessage>
    )
  }
  if (isLoading) return <FullPageMessage title="Levare" description={t('host.loading')} />

  return (
    <>
      <Navigation />
      <main className="pb-16 md:pb-0 md:pl-56">
        <Outlet />
      </main>
      <ScrollRestoration />
    </>
  )
}
