import { darkColors, lightColors, type Colors } from '@levare/shared/theme'
import { createContext, useContext } from 'react'

export const IsDarkContext = createContext(false)

export function useIsDark(): boolean {
  return useContext(IsDarkContext)
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors
}
