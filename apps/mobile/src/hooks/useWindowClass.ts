import { useWindowDimensions } from 'react-native'

const SIDEBAR_MIN_WIDTH = 700
const TWO_PANE_MIN_WIDTH = 1000
const NARROW_MAX_WIDTH = 359
const SHORT_MAX_HEIGHT = 699

/** Follows the window, not the device, so a tablet in split view gets the phone layout. */
export function useWindowClass() {
  const { width, height } = useWindowDimensions()
  return {
    hasSidebar: width >= SIDEBAR_MIN_WIDTH,
    hasTwoPanes: width >= TWO_PANE_MIN_WIDTH,
    isNarrow: width <= NARROW_MAX_WIDTH,
    isShort: height <= SHORT_MAX_HEIGHT,
  }
}
