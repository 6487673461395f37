import { useTranslation } from 'react-i18next'
import { version } from '../../../package.json'
import { useAppNavigation } from '../../navigation/routes'
import { ScrollTextIcon } from '../ui/icons'
import { LinkRow } from '../ui/LinkRow'
import { List } from '../ui/List'
import { ListRow } from '../ui/ListRow'
import { Section } from '../ui/Section'
import { Text } from '../ui/Text'
import { ControlRow } from './ControlRow'

export function AboutSection() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()

  return (
    <Section title={t('settings.sections.about')}>
      <List>
        <ListRow title={t('settings.version')} titleVariant="body" value={version} />
        <ControlRow title={t('settings.privacy')}>
          <Text variant="detail" color="textMuted">
            {t('settings.privacyStatement')}
          </Text>
          <Text variant="detail" color="textMuted">
            {t('settings.privacyException')}
          </Text>
        </ControlRow>
        <LinkRow
          icon={ScrollTextIcon}
          title={t('settings.licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </List>
    </Section>
  )
}
