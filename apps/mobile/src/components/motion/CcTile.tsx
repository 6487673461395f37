import { MAX_MIDI_VALUE } from '@levare/shared/protocol'
import { radii, spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { View, type DimensionValue } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { useAppStore } from '../../hooks/useApplication'
import { createThemedStyles } from '../../theme/styles'
import { Text } from '../ui/Text'

type Props = { index: number; minWidth: DimensionValue }

export const CC_TILE_MIN_HEIGHT = 52

export function CcTile({ index, minWidth }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const ccValue = useAppStore(
    'performance',
    useShallow((state) => state.ccValues[index]),
  )

  if (!ccValue) return null
  return (
    <View accessible style={[styles.tile, { minWidth }]}>
      <View style={styles.line}>
        <Text variant="tag" color="textMuted">
          {t('motion.cc.number', { cc: ccValue.cc })}
        </Text>
        {/* Padded to three digits, so that the tile's width never follows the value. */}
        <Text variant="monoLarge">{String(ccValue.value).padStart(3, '\u00a0')}</Text>
      </View>
      <View style={styles.line}>
        <Text variant="detail" color="textMuted" numberOfLines={1} style={styles.label}>
          {ccValue.label}
        </Text>
      </View>
      <View style={[styles.level, { transform: [{ scaleX: ccValue.value / MAX_MIDI_VALUE }] }]} />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: CC_TILE_MIN_HEIGHT,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  // Takes the width that the numbers give the tile, without adding to it.
  label: { width: 0, flexGrow: 1 },
  level: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 4,
    transformOrigin: 'left',
    backgroundColor: colors.text,
  },
}))
