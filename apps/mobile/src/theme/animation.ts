/** For `withTiming`, which skips to the end value when the system asks for reduced motion. */
export const SHORT_TRANSITION = { duration: 160 }
