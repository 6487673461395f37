import { MAX_MIDI_VALUE } from '@levare/shared/protocol'
import { radii, spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { useAppStore } from '../../hooks/useApplication'
import { createThemedStyles, selectStyles } from '../../theme/styles'
import { NO_VALUE, Text } from '../ui/Text'

/** A strip is one line without the CC number. A fader is a tile with an upright level. */
export type CcTileShape = 'strip' | 'tile' | 'fader'

type Props = { index: number; shape: CcTileShape }

export const CC_TILE_HEIGHT = 52

export function CcTile({ index, shape }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const isConnected = useAppStore('connection', (state) => state.status === 'connected')
  const ccValue = useAppStore(
    'performance',
    useShallow((state) => state.ccValues[index]),
  )

  if (!ccValue) return null
  const ccName = t('motion.cc.number', { cc: ccValue.cc })
  const level = isConnected ? ccValue.value / MAX_MIDI_VALUE : 0
  const valueText = isConnected ? ccValue.value : NO_VALUE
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
      <Text variant="detail" color="textMuted" numberOfLines={1}>
        {ccValue.label}
      </Text>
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
    minHeight: CC_TILE_HEIGHT,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.control,
  },
  strip: {
    paddingHorizontal: 6,
    paddingTop: 2,
    paddingBottom: 6,
    borderRadius: radii.badge,
  },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 2 },
  stripLabel: { flex: 1 },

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
