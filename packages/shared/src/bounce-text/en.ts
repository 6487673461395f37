export const englishBounceText = { labels: {}, messages: {} }
