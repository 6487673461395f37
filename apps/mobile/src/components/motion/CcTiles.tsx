import { radii, spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { useWindowClass } from '../../hooks/useWindowClass'
import { createThemedStyles } from '../../theme/styles'
import { Text } from '../ui/Text'
import { CC_TILE_HEIGHT, CcTile, type CcTileShape } from './CcTile'

const TILES_PER_ROW = 3

/** The host's CC values. On a phone they keep about one height, however many there are. */
export function CcTiles() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { hasSidebar, hasTwoPanes } = useWindowClass()
  const tileCount = useAppStore('performance', (state) => state.ccValues.length)
  const rowCount = Math.ceil(tileCount / TILES_PER_ROW)

  function renderTiles(shape: CcTileShape) {
    return Array.from({ length: tileCount }, (_, index) => (
      <CcTile key={index} index={index} shape={shape} />
    ))
  }

  if (rowCount === 0) {
    return (
      <View style={styles.placeholder}>
        <Text variant="detail" color="textSubtle" isCentered>
          {t('motion.cc.empty')}
        </Text>
      </View>
    )
  }
  if (hasTwoPanes && rowCount <= 2)
    return <View style={[styles.grid, styles.faderGrid]}>{renderTiles('fader')}</View>
  if (hasSidebar || rowCount === 1) return <View style={styles.grid}>{renderTiles('tile')}</View>
  if (rowCount === 2)
    return <View style={[styles.grid, styles.stripGrid]}>{renderTiles('strip')}</View>

  const strips = renderTiles('strip')
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {Array.from({ length: Math.ceil(tileCount / 2) }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {strips.slice(2 * columnIndex, 2 * columnIndex + 2)}
        </View>
      ))}
    </ScrollView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  faderGrid: { flexGrow: 1, alignContent: 'stretch' },
  stripGrid: { gap: spacing.xs },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { alignItems: 'flex-start', gap: spacing.xs, paddingHorizontal: spacing.lg },
  column: { width: 160, gap: spacing.xs },
  placeholder: {
    minHeight: CC_TILE_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.control,
    borderColor: colors.textSubtle,
  },
}))
