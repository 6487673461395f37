import { darkColors, lightColors, type Colors } from '@levare/shared/theme'
import { useColorScheme } from 'react-native'

export function useIsDark(): boolean {
  return useColorScheme() === 'dark'
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors
}
