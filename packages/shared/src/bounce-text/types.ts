import type { TranslatableMessage } from '../protocol'
import type { englishBounceText } from './en'

type RemovePluralSuffix<Key> = Key extends `${infer Code}_${'one' | 'other'}` ? Code : Key

export type ValidationId = keyof typeof englishBounceText.labels
export type BounceMessageCode = RemovePluralSuffix<keyof typeof englishBounceText.messages>
export type BounceMessage = { code: BounceMessageCode; params?: TranslatableMessage['params'] }
