import { LOCALES } from '@levare/desktop/src/settings/settings'
import { useTranslation } from 'react-i18next'
import { Page } from '../components/layout/Page'
import { MidiSection } from '../components/settings/MidiSection'
import { PathText } from '../components/ui/PathText'
import { Section } from '../components/ui/Section'
import { SegmentedControl } from '../components/ui/SegmentedControl'
import { updatePreferences, useHostState, usePreferences } from '../stores/consoleStore'

function DataSection() {
  const { t } = useTranslation()
  const filePath = useHostState((state) => state.storage.filePath)
  return (
    <Section title={t('settings.data')}>
      <dl className="panel *:space-y-1 *:p-4">
        <div>
          <dt className="type-bodyEmphasis">{t('settings.privacy')}</dt>
          <dd className="type-detail text-textMuted">{t('settings.privacyText')}</dd>
        </div>
        <div>
          <dt className="type-bodyEmphasis">{t('settings.file')}</dt>
          <dd className="text-textMuted select-all">
            <PathText path={filePath} />
          </dd>
        </div>
      </dl>
    </Section>
  )
}

export function SettingsPage() {
  const { t } = useTranslation()
  const { locale } = usePreferences()
  return (
    <Page title={t('settings.title')} subtitle={t('settings.subtitle')} aside={<DataSection />}>
      <MidiSection />
      <Section title={t('settings.general')}>
        <div className="panel p-4">
          <SegmentedControl
            label={t('settings.language')}
            value={locale}
            options={LOCALES.map((value) => ({ value, label: t(`settings.locales.${value}`) }))}
            onChange={(value) => updatePreferences({ locale: value })}
          />
        </div>
      </Section>
    </Page>
  )
}
