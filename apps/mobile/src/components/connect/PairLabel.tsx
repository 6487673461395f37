import { OUTLINE_WIDTH, radii, spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { createThemedStyles } from '../../theme/styles'
import { Text } from '../ui/Text'

/** Looks like a button. The whole host row is the touch target. */
export function PairLabel() {
  const { t } = useTranslation()
  const styles = useStyles()

  return (
    <View style={styles.container}>
      <Text variant="control" color="onPrimary" isCentered>
        {t('connect.pair')}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    minWidth: 68,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radii.control,
    borderColor: colors.outline,
    backgroundColor: colors.primary,
  },
}))
