import { spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { useWindowClass } from '../../hooks/useWindowClass'
import { selectStyles } from '../../theme/styles'
import { Placeholder } from '../ui/Placeholder'
import { getCcLayout } from './ccLayout'
import { CC_TILE_HEIGHT, CcTile } from './CcTile'

/** Wide enough that the next column shows at the edge, as a hint to scroll. */
const SCROLLING_COLUMN_WIDTH = 150

export function CcTiles() {
  const { t } = useTranslation()
  const tileCount = useAppStore('performance', (state) => state.ccValues.length)
  const { shape, columnCount, isScrolling } = getCcLayout(tileCount, useWindowClass())

  if (tileCount === 0)
    return <Placeholder message={t('motion.cc.empty')} minHeight={CC_TILE_HEIGHT} />

  const rowCount = Math.ceil(tileCount / columnCount)

  /** A scrolling grid fills by column, so that the first CCs are the visible ones. */
  function getTileIndex(rowIndex: number, columnIndex: number) {
    return isScrolling ? columnIndex * rowCount + rowIndex : rowIndex * columnCount + columnIndex
  }

  const modifiers = { dense: shape === 'strip', filling: shape === 'fader' }
  const grid = (
    <View
      style={[
        selectStyles(styles, 'grid', modifiers),
        isScrolling && { width: columnCount * SCROLLING_COLUMN_WIDTH },
      ]}
    >
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={selectStyles(styles, 'row', modifiers)}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              <CcTile index={getTileIndex(rowIndex, columnIndex)} shape={shape} />
            </View>
          ))}
        </View>
      ))}
    </View>
  )

  if (!isScrolling) return grid
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {grid}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  dense: { gap: spacing.xs },
  filling: { flexGrow: 1 },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { paddingHorizontal: spacing.lg },
})
