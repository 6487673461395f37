import { useTranslation } from 'react-i18next'
import { usePreference } from '../../hooks/usePreference'
import { List } from '../ui/List'
import { Section } from '../ui/Section'
import { SegmentedControl } from '../ui/SegmentedControl'
import { SwitchRow } from '../ui/SwitchRow'
import { ControlRow } from './ControlRow'
import { NotificationsDeniedNotice } from './NotificationsDeniedNotice'

const LOCALES = ['system', 'en', 'de'] as const

export function GeneralSection() {
  const { t } = useTranslation()
  const [notificationsEnabled, setNotificationsEnabled] = usePreference('notificationsEnabled')
  const [keepAwake, setKeepAwake] = usePreference('keepAwake')
  const [locale, setLocale] = usePreference('locale')

  return (
    <Section title={t('settings.sections.general')}>
      {notificationsEnabled && <NotificationsDeniedNotice />}
      <List>
        <SwitchRow
          title={t('settings.notifications')}
          isOn={notificationsEnabled}
          onChange={setNotificationsEnabled}
        />
        <SwitchRow title={t('settings.keepAwake')} isOn={keepAwake} onChange={setKeepAwake} />
        <ControlRow title={t('settings.language')}>
          <SegmentedControl
            label={t('settings.language')}
            options={LOCALES.map((value) => ({ value, label: t(`settings.locales.${value}`) }))}
            value={locale}
            onChange={setLocale}
          />
        </ControlRow>
      </List>
    </Section>
  )
}
