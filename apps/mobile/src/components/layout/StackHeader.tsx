import { MIN_TOUCH_TARGET, spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAppNavigation } from '../../navigation/routes'
import { IconButton } from '../ui/IconButton'
import { ChevronLeftIcon } from '../ui/icons'
import { Text } from '../ui/Text'

type Props = { title: string }

export function StackHeader({ title }: Props) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()

  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeftIcon}
        color="primary"
        size={28}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <Text role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingBottom: spacing.md,
  },
  title: { flex: 1, marginRight: MIN_TOUCH_TARGET },
})
