import { spacing } from '@levare/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from './Text'

type Props = { title: string; accessory?: ReactNode; footnote?: string; children: ReactNode }

export function Section({ title, accessory, footnote, children }: Props) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="sectionLabel" color="textMuted" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
      {footnote !== undefined && (
        <Text variant="detail" color="textMuted">
          {footnote}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
})
