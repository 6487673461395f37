import type { RoutingEntry } from '@levare/shared/protocol'
import { radii, spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { createThemedStyles } from '../../theme/styles'
import { FirstLineIcon } from '../ui/FirstLineIcon'
import { ArrowRightIcon, CornerDownRightIcon } from '../ui/icons'
import { ROW_INSET } from '../ui/ListRow'
import { Text } from '../ui/Text'
import { HighlightedText } from './HighlightedText'

type Props = { entry: RoutingEntry; query: string }

export function RoutingRow({ entry, query }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const destination = entry.destination || t('job.routing.notRouted')
  const outputName = entry.outputName || t('job.routing.notExported')

  return (
    <View
      accessible
      aria-label={t('routing.rowDescription', { source: entry.source, destination, outputName })}
      style={styles.row}
    >
      <View style={styles.route}>
        <HighlightedText text={entry.source} query={query} variant="control" />
        <View style={styles.step}>
          <FirstLineIcon icon={ArrowRightIcon} color="textSubtle" size={16} />
          <View style={styles.destination}>
            <HighlightedText text={destination} query={query} variant="detail" />
          </View>
        </View>
      </View>
      <View style={styles.step}>
        <FirstLineIcon icon={CornerDownRightIcon} color="primary" size={16} />
        {entry.outputName ? (
          <HighlightedText text={outputName} query={query} variant="mono" color="textMuted" />
        ) : (
          <Text variant="detail" color="textSubtle">
            {outputName}
          </Text>
        )}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: spacing.xs, paddingHorizontal: ROW_INSET, paddingVertical: 10 },
  route: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  step: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  destination: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceVariant,
  },
}))
