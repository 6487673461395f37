import { MIN_TOUCH_TARGET, OUTLINE_WIDTH, radii, spacing } from '@levare/shared/theme'
import { useFocusEffect } from '@react-navigation/native'
import { useCallback, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { createThemedStyles, selectStyles } from '../../theme/styles'
import { Icon } from '../ui/Icon'
import { AudioLinesIcon, PointerIcon } from '../ui/icons'
import { Text } from '../ui/Text'

type Props = { children: ReactNode }

/**
 * Sends while a finger is down on it. It never yields the touch responder, so it stays held when
 * the finger slides off and no other control can be pressed meanwhile. With a screen reader,
 * a double tap toggles it.
 */
export function HoldPad({ children }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const isHeld = useAppStore('motion', (state) => state.isHeld)
  const setHeld = useAppStore('motion', (state) => state.setHeld)
  const label = t(isHeld ? 'motion.pad.held' : 'motion.pad.idle')
  const labelColor = isHeld ? 'onPrimary' : 'primary'

  useFocusEffect(useCallback(() => () => setHeld(false), [setHeld]))

  function grantResponder() {
    setHeld(true)
    // True keeps Android's scroll view from intercepting the touch.
    return true
  }

  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grantResponder}
      onResponderRelease={() => setHeld(false)}
      onResponderTerminate={() => setHeld(false)}
      style={selectStyles(styles, 'pad', { padHeld: isHeld })}
    >
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={Platform.select({ android: [{ name: 'activate' }] })}
        onAccessibilityAction={() => setHeld(!isHeld)}
        onAccessibilityTap={() => setHeld(!isHeld)}
        style={selectStyles(styles, 'label', { labelHeld: isHeld })}
      >
        <Icon icon={isHeld ? AudioLinesIcon : PointerIcon} color={labelColor} size={18} />
        <Text variant="control" color={labelColor} style={styles.labelText}>
          {label}
        </Text>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  pad: {
    flexGrow: 1,
    overflow: 'hidden',
    marginHorizontal: -spacing.sm,
    borderWidth: OUTLINE_WIDTH,
    borderStyle: 'dashed',
    borderRadius: radii.list,
    borderColor: colors.primary,
  },
  padHeld: { borderStyle: 'solid', backgroundColor: colors.surface },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
  },
  labelHeld: { backgroundColor: colors.primary },
  labelText: { flexShrink: 1 },
  content: { flexGrow: 1, pointerEvents: 'none', padding: spacing.sm - OUTLINE_WIDTH },
}))
