export { englishBounceText } from './en'
export { germanBounceText } from './de'
export { translateBounceMessage, translateValidationLabel } from './translate'
export type { BounceMessage, BounceMessageCode, ValidationId } from './types'
