import { MAX_MIDI_VALUE } from '@levare/shared/protocol'
import { radii, spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { useAppStore } from '../../hooks/useApplication'
import { createThemedStyles, selectStyles } from '../../theme/styles'
import { NO_BREAK_SPACE, Text } from '../ui/Text'

/** A strip is one line without the CC number. A fader is a tile with an upright level. */
export type CcTileShape = 'strip' | 'tile' | 'fader'

type Props = { index: number; shape: CcTileShape }

export const CC_TILE_HEIGHT = 52

export function CcTile({ index, shape }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const ccValue = useAppStore(
    'performance',
    useShallow((state) => state.ccValues[index]),
  )

  if (!ccValue) return null
  const ccName = t('motion.cc.number', { cc: ccValue.cc })
  const level = ccValue.value / MAX_MIDI_VALUE
  // Padded, so that the tile's width never follows the value.
  const valueText = String(ccValue.value).padStart(3, NO_BREAK_SPACE)
  const levelBar = <View style={[styles.levelBar, { transform: [{ scaleX: level }] }]} />

  if (shape === 'strip') {
    return (
      <View accessible style={selectStyles(styles, 'box', 'line', 'strip')}>
        <Text variant="detail" color="textMuted" numberOfLines={1} style={styles.stripLabel}>
          {ccValue.label || ccName}
        </Text>
        <Text variant="mono">{valueText}</Text>
        {levelBar}
      </View>
    )
  }
  return (
    <View accessible style={selectStyles(styles, 'box', 'tile')}>
      <View style={styles.line}>
        <Text variant="tag" color="textMuted">
          {ccName}
        </Text>
        <Text variant="monoLarge">{valueText}</Text>
      </View>
      <View style={styles.line}>
        <Text variant="detail" color="textMuted" numberOfLines={1} style={styles.tileLabel}>
          {ccValue.label}
        </Text>
      </View>
      {shape === 'tile' && levelBar}
      {shape === 'fader' && (
        <View style={styles.faderTrack}>
          <View style={[styles.faderLevel, { transform: [{ scaleY: level }] }]} />
        </View>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surfaceVariant,
  },
  tile: {
    minWidth: '30%',
    minHeight: CC_TILE_HEIGHT,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.control,
  },
  strip: {
    minWidth: '32%',
    maxWidth: '100%',
    paddingTop: 2,
    paddingBottom: 6,
    borderRadius: radii.badge,
  },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 2 },
  stripLabel: { flexShrink: 1 },
  // Takes the width that the numbers give the tile, without adding to it.
  tileLabel: { width: 0, flexGrow: 1 },
  levelBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 4,
    transformOrigin: 'left',
    backgroundColor: colors.text,
  },
  faderTrack: {
    flex: 1,
    width: spacing.xxl,
    minHeight: spacing.xxl,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  faderLevel: { flex: 1, transformOrigin: 'bottom', backgroundColor: colors.text },
}))
