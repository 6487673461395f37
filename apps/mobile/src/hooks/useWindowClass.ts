import { useWindowDimensions } from 'react-native'

const SIDEBAR_MIN_WIDTH = 700
const TWO_PANE_MIN_WIDTH = 1000
const NARROW_MAX_WIDTH = 359
const SHORT_MAX_HEIGHT = 699
const VERY_SHORT_MAX_HEIGHT = 599
const LARGE_TEXT_MIN_SCALE = 1.3

export type WindowClass = ReturnType<typeof useWindowClass>

/** Follows the window, not the device, so a tablet in split view gets the phone layout. */
export function useWindowClass() {
  const { width, height, fontScale } = useWindowDimensions()
  const hasLargeText = fontScale >= LARGE_TEXT_MIN_SCALE
  return {
    hasSidebar: width >= SIDEBAR_MIN_WIDTH,
    hasTwoPanes: width >= TWO_PANE_MIN_WIDTH,
    isNarrow: width <= NARROW_MAX_WIDTH,
    /** Large text leaves as little room as a short window. */
    isShort: height <= SHORT_MAX_HEIGHT || hasLargeText,
    isVeryShort: height <= VERY_SHORT_MAX_HEIGHT,
    hasLargeText,
  }
}
