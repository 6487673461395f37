import { englishBounceText } from '@levare/shared/bounce-text'
import { notifications } from './notifications'

export const english = { bounceText: englishBounceText, notifications }
