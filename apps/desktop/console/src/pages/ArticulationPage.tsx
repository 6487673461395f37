import { useTranslation } from 'react-i18next'
import { CurrentArticulation } from '../components/articulation/CurrentArticulation'
import { SetList } from '../components/articulation/SetList'
import { Page } from '../components/layout/Page'
import { MidiPortField } from '../components/settings/MidiPortField'
import { Section } from '../components/ui/Section'

export function ArticulationPage() {
  const { t } = useTranslation()
  const inputSection = (
    <Section title={t('articulation.triggers')} footnote={t('articulation.channelHint')}>
      <div className="panel p-4">
        <MidiPortField direction="input" />
      </div>
    </Section>
  )

  return (
    <Page
      title={t('articulation.title')}
      subtitle={t('articulation.subtitle')}
      aside={inputSection}
    >
      <CurrentArticulation />
      <SetList />
    </Page>
  )
}
