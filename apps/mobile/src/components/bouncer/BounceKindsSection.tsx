import { bounceKindSchema } from '@levare/shared/protocol'
import { useTranslation } from 'react-i18next'
import { Icon } from '../ui/Icon'
import { LayersIcon, ListChecksIcon } from '../ui/icons'
import { List } from '../ui/List'
import { ListRow } from '../ui/ListRow'
import { Section } from '../ui/Section'

const KIND_ICONS = { mainPresets: LayersIcon, selection: ListChecksIcon }

export function BounceKindsSection() {
  const { t } = useTranslation()

  return (
    <Section title={t('bouncer.kindsLabel')}>
      <List>
        {bounceKindSchema.options.map((kind) => (
          <ListRow
            key={kind}
            leading={<Icon icon={KIND_ICONS[kind]} color="textMuted" />}
            title={t(`job.kinds.${kind}`)}
            detail={t(`job.kindDescriptions.${kind}`)}
          />
        ))}
      </List>
    </Section>
  )
}
