import type { BounceSettings } from '@levare/desktop/src/bounce/bounceSettings'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BounceSetup } from '../components/bouncer/BounceSetup'
import { IdleSummary } from '../components/bouncer/IdleSummary'
import { JobActions } from '../components/bouncer/JobActions'
import { JobSummary } from '../components/bouncer/JobSummary'
import { OpenExportDirectory } from '../components/bouncer/OpenExportDirectory'
import { OutputList } from '../components/bouncer/OutputList'
import { PathDialog, type PathSetting } from '../components/bouncer/PathDialog'
import { RoutingMap } from '../components/bouncer/RoutingMap'
import { ValidationList } from '../components/bouncer/ValidationList'
import { Page } from '../components/layout/Page'
import { updatePreferences, useHostState, usePreferences } from '../stores/consoleStore'

export function BouncerPage() {
  const { t } = useTranslation()
  const settings = usePreferences().bounce
  const job = useHostState((state) => state.job)
  const routing = useHostState((state) => state.routing)
  const [browsedSetting, setBrowsedSetting] = useState<PathSetting>()

  // From the real run on, the files matter more than the validations.
  const isPreflight = job?.phase.startsWith('preflight')

  function updateSettings(changes: Partial<BounceSettings>) {
    updatePreferences({ bounce: { ...settings, ...changes } })
  }

  return (
    <Page
      title={t('bouncer.title')}
      subtitle={t('bouncer.subtitle')}
      aside={
        <BounceSetup settings={settings} onChange={updateSettings} onBrowse={setBrowsedSetting} />
      }
    >
      {job ? (
        <JobSummary job={job} />
      ) : (
        <IdleSummary onChooseProject={() => setBrowsedSetting('projectFile')} />
      )}
      <JobActions job={job} />
      {job && isPreflight && <ValidationList job={job} />}
      {job && routing && <OutputList job={job} outputs={routing.outputs} />}
      <div className="flex flex-col gap-3 empty:hidden">
        {routing && <RoutingMap routing={routing} />}
        {settings.projectFile && <OpenExportDirectory key={job?.phase} />}
      </div>
      {job && !isPreflight && <ValidationList job={job} />}
      {browsedSetting && (
        <PathDialog
          setting={browsedSetting}
          initialPath={settings[browsedSetting] || settings.projectFile}
          onChoose={(path) => updateSettings({ [browsedSetting]: path })}
          onClose={() => setBrowsedSetting(undefined)}
        />
      )}
    </Page>
  )
}
