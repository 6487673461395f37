import { spacing } from '@levare/shared/theme'
import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { FirstLineIcon } from './FirstLineIcon'
import { CircleAlertIcon } from './icons'
import { Text } from './Text'

type Props = { message: string }

export function InlineError({ message }: Props) {
  useAnnouncement(message)

  return (
    <View style={styles.row}>
      <FirstLineIcon icon={CircleAlertIcon} color="dangerText" />
      <Text variant="detail" color="dangerText" style={styles.message}>
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
})
