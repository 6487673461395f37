import { spacing } from '@levare/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useWindowClass } from '../../hooks/useWindowClass'
import { Text } from '../ui/Text'

type Props = { title: string; subtitle?: ReactNode; badge?: ReactNode }

export function ScreenHeader({ title, subtitle, badge }: Props) {
  const { hasLargeText } = useWindowClass()

  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {!hasLargeText && badge}
      </View>
      {subtitle}
      {hasLargeText && <View style={styles.titleLine}>{badge}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
})
