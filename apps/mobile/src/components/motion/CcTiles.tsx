import { radii, spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { createThemedStyles } from '../../theme/styles'
import { Text } from '../ui/Text'
import { CC_TILE_MIN_HEIGHT, CcTile } from './CcTile'

type Props = { isGrid?: boolean }

/** More tiles than this scroll sideways, so that the screen keeps its height. */
const MAX_FITTED_TILE_COUNT = 3

export function CcTiles({ isGrid = false }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const tileCount = useAppStore('performance', (state) => state.ccValues.length)
  const isHeld = useAppStore('motion', (state) => state.isHeld)
  const isFitted = tileCount <= MAX_FITTED_TILE_COUNT
  const tiles = Array.from({ length: tileCount }, (_, index) => (
    <CcTile key={index} index={index} minWidth={isFitted || isGrid ? '30%' : 128} />
  ))

  if (tileCount === 0) {
    return (
      <View style={styles.placeholder}>
        <Text variant="detail" color="textSubtle" isCentered>
          {t('motion.cc.empty')}
        </Text>
      </View>
    )
  }
  if (isFitted || isGrid) return <View style={styles.grid}>{tiles}</View>
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      scrollEnabled={!isHeld}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {tiles}
    </ScrollView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  placeholder: {
    minHeight: CC_TILE_MIN_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.control,
    borderColor: colors.textSubtle,
  },
}))
