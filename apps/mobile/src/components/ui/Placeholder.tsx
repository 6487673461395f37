import { radii, spacing } from '@levare/shared/theme'
import { View } from 'react-native'
import { createThemedStyles } from '../../theme/styles'
import { Text } from './Text'

type Props = { message: string; minHeight: number }

/** Reserves the space of content that the host has not sent yet. */
export function Placeholder({ message, minHeight }: Props) {
  const styles = useStyles()

  return (
    <View style={[styles.outline, { minHeight }]}>
      <Text variant="detail" color="textSubtle" isCentered>
        {message}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.control,
    borderColor: colors.textSubtle,
  },
}))
