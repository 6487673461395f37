import { OUTLINE_WIDTH, radii } from '@levare/shared/theme'
import { Children, isValidElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles, selectStyles } from '../../theme/styles'

type CellProps = { index: number; rowCount: number; children: ReactNode }

/** Draws one row's part of the list outline, so that virtualized lists look like static ones. */
export function ListCell({ index, rowCount, children }: CellProps) {
  const styles = useStyles()

  return (
    <View
      style={selectStyles(styles, 'cell', { first: index === 0, last: index === rowCount - 1 })}
    >
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  )
}

export function List({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement)

  return (
    <View>
      {rows.map((row, index) => (
        <ListCell key={row.key} index={index} rowCount={rows.length}>
          {row}
        </ListCell>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    // With the divider, this equals the first cell's top outline, so equal rows get equal heights.
    paddingBottom: 1,
    overflow: 'hidden',
    borderLeftWidth: OUTLINE_WIDTH,
    borderRightWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  first: {
    paddingBottom: 0,
    borderTopWidth: OUTLINE_WIDTH,
    borderTopLeftRadius: radii.list,
    borderTopRightRadius: radii.list,
  },
  last: {
    borderBottomWidth: OUTLINE_WIDTH,
    borderBottomLeftRadius: radii.list,
    borderBottomRightRadius: radii.list,
  },
  divider: { height: 1, backgroundColor: colors.divider },
}))
