import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useWindowClass } from './useWindowClass'

/** The height that a screen must keep free for the home bar. A bottom tab bar already does. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets()
  return useWindowClass().hasSidebar ? insets.bottom : 0
}
