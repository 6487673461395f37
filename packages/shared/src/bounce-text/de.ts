import type { englishBounceText } from './en'

export const germanBounceText: typeof englishBounceText = { labels: {}, messages: {} }
