import { spacing } from '@levare/shared/theme'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type ReactNode } from 'react'
import { useBottomInset } from '../../hooks/useBottomInset'
import { ListCell } from './List'

type Props<Item> = {
  items: Item[]
  renderRow: (item: Item) => ReactNode
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string
}

export function VirtualList<Item>({ items, renderRow, scrollResetKey }: Props<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null)
  const paddingBottom = spacing.lg + useBottomInset()

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [scrollResetKey])

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={({ item, index }) => (
        <ListCell index={index} rowCount={items.length}>
          {renderRow(item)}
        </ListCell>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  )
}
