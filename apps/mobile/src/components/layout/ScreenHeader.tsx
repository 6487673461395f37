import { spacing } from '@levare/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../ui/Text'

type Props = { title: string; subtitle?: ReactNode; badge?: ReactNode }

export function ScreenHeader({ title, subtitle, badge }: Props) {
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {badge}
      </View>
      {subtitle}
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
