import { spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { createThemedStyles, selectStyles } from '../../theme/styles'
import { Icon } from '../ui/Icon'
import { PencilIcon, TrashIcon } from '../ui/icons'
import { Text } from '../ui/Text'

type Props = {
  isRevealed: boolean
  onSelect: (action: 'rename' | 'forget') => void
}

export const SWIPE_ACTIONS_WIDTH = 200

const ACTIONS = [
  { name: 'rename', icon: PencilIcon, color: 'onPrimary' },
  { name: 'forget', icon: TrashIcon, color: 'onDanger' },
] as const

export function SwipeActions({ isRevealed, onSelect }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()

  return (
    <View aria-hidden={!isRevealed} style={styles.actions}>
      {ACTIONS.map(({ name, icon, color }) => (
        <Pressable
          key={name}
          role="button"
          disabled={!isRevealed}
          onPress={() => onSelect(name)}
          style={({ pressed }) => selectStyles(styles, 'action', name, { pressed })}
        >
          <Icon icon={icon} color={color} size={18} />
          <Text variant="tabLabel" color={color}>
            {t(`connect.actions.${name}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  actions: { width: SWIPE_ACTIONS_WIDTH, flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  rename: { backgroundColor: colors.primary },
  forget: { backgroundColor: colors.danger },
  pressed: { opacity: 0.8 },
}))
