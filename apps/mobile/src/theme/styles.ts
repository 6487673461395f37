import { darkColors, lightColors, type Colors } from '@levare/shared/theme'
import { clsx } from 'clsx'
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native'
import { useIsDark } from './useColors'

/** Builds a style sheet once for each color scheme, and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightColors))
  const darkStyles = StyleSheet.create(defineStyles(darkColors))

  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles
  }
}

type StyleSelector<Name extends string> = Name | Partial<Record<Name, boolean>>

/** `selectStyles(styles, 'segment', { selected })` gives `styles.segment`, then `styles.selected` if true. */
export function selectStyles<Name extends string>(
  styles: Record<Name, ViewStyle | TextStyle>,
  ...selectors: StyleSelector<NoInfer<Name>>[]
): ViewStyle[] {
  const names = clsx(selectors).split(' ') as Name[]
  return names.map((name) => styles[name])
}
