import { bounceKindSchema } from '@levare/shared/protocol'
import { spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FirstLineIcon } from '../ui/FirstLineIcon'
import { LayersIcon, ListChecksIcon } from '../ui/icons'
import { Section } from '../ui/Section'
import { Text } from '../ui/Text'

const KIND_ICONS = { mainPresets: LayersIcon, selection: ListChecksIcon }

export function BounceKindsSection() {
  const { t } = useTranslation()

  return (
    <Section title={t('bouncer.kindsLabel')}>
      {bounceKindSchema.options.map((kind) => (
        <View key={kind} accessible style={styles.kind}>
          <FirstLineIcon icon={KIND_ICONS[kind]} color="textMuted" />
          <View style={styles.texts}>
            <Text variant="control">{t(`job.kinds.${kind}`)}</Text>
            <Text variant="detail" color="textMuted">
              {t(`job.kindDescriptions.${kind}`)}
            </Text>
          </View>
        </View>
      ))}
    </Section>
  )
}

const styles = StyleSheet.create({
  kind: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1, gap: 2 },
})
