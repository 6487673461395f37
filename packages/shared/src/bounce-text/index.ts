export { englishBounceText } from './en'
export { germanBounceText } from './de'
