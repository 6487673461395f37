import {
  DEFAULT_MAX_TEXT_SCALE,
  MIN_TOUCH_TARGET,
  OUTLINE_WIDTH,
  radii,
  spacing,
  textVariants,
} from '@levare/shared/theme'
import { useState, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { createThemedStyles, selectStyles } from '../../theme/styles'
import { useColors } from '../../theme/useColors'
import { InlineError } from './InlineError'
import { Text } from './Text'

type Props = TextInputProps & {
  ref?: Ref<TextInput>
  label: string
  isLabelHidden?: boolean
  error?: string
  leading?: ReactNode
  trailing?: ReactNode
}

export function TextField({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  ...inputProps
}: Props) {
  const styles = useStyles()
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="control">
          {label}
        </Text>
      )}
      <View
        style={selectStyles(styles, 'box', { focused: isFocused, invalid: error !== undefined })}
      >
        {leading}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          maxFontSizeMultiplier={DEFAULT_MAX_TEXT_SCALE}
          placeholderTextColor={colors.textSubtle}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== undefined && <InlineError message={error} />}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radii.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // No lineHeight: iOS shifts the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
  },
}))
