import { spacing } from '@levare/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ROW_INSET } from '../ui/ListRow'
import { Text } from '../ui/Text'

type Props = { title: string; value?: string; children: ReactNode }

/** A list row whose content sits below its title. */
export function ControlRow({ title, value, children }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.titleLine}>
        <Text>{title}</Text>
        {value !== undefined && <Text variant="mono">{value}</Text>}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: ROW_INSET,
    paddingTop: spacing.md,
    paddingBottom: ROW_INSET,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
})
