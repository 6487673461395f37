import {
  DEFAULT_MAX_TEXT_SCALE,
  maxTextScales,
  textVariants,
  type ColorToken,
  type TextVariant,
} from '@levare/shared/theme'
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native'
import { useColors } from '../../theme/useColors'

type Props = TextProps & { variant?: TextVariant; color?: ColorToken; isCentered?: boolean }

/** Stands for a live value that is not available. */
export const NO_VALUE = '–'

export const NO_BREAK_SPACE = '\u00a0'

export function Text({ variant = 'body', color = 'text', isCentered, style, ...textProps }: Props) {
  const colors = useColors()

  return (
    <NativeText
      maxFontSizeMultiplier={maxTextScales[variant] ?? DEFAULT_MAX_TEXT_SCALE}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({ ...textVariants, centered: { textAlign: 'center' } })
