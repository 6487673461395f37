import { germanBounceText } from '@levare/shared/bounce-text'
import { notifications } from './notifications'

export const german = { bounceText: germanBounceText, notifications }
