import type { WindowClass } from '../../hooks/useWindowClass'
import type { CcTileShape } from './CcTile'

type CcLayout = { shape: CcTileShape; columnCount: number; isScrolling?: boolean }

/** On a phone, the CC values keep about one height however many there are. */
export function getCcLayout(tileCount: number, windowClass: WindowClass): CcLayout {
  if (windowClass.hasLargeText) return { shape: 'strip', columnCount: 1 }
  if (windowClass.hasTwoPanes && tileCount <= 6) return { shape: 'fader', columnCount: 3 }
  if (windowClass.hasSidebar || tileCount <= 3) return { shape: 'tile', columnCount: 3 }
  if (tileCount <= 6) return { shape: 'strip', columnCount: windowClass.isNarrow ? 2 : 3 }
  return { shape: 'strip', columnCount: Math.ceil(tileCount / 3), isScrolling: true }
}
