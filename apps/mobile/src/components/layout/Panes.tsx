import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type Props = { children: ReactNode }

export function PaneRow({ children }: Props) {
  return <View style={styles.row}>{children}</View>
}

export function Pane({ children }: Props) {
  return <View style={styles.pane}>{children}</View>
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
})
