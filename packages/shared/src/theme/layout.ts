/** A 4 pt grid. `lg` is the screen inset. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const radii = { badge: 4, control: 8, list: 12, sheet: 24 } as const

export const OUTLINE_WIDTH = 2
export const MIN_TOUCH_TARGET = 44
