import { englishBounceText } from '@levare/shared/bounce-text'
import { englishJobText } from '@levare/shared/job'
import { bouncer } from './bouncer'
import { common } from './common'
import { connect } from './connect'
import { connection } from './connection'
import { motion } from './motion'
import { notifications } from './notifications'
import { pairing } from './pairing'
import { routing } from './routing'
import { settings } from './settings'

export const english = {
  bounceText: englishBounceText,
  job: englishJobText,
  bouncer,
  common,
  connect,
  connection,
  motion,
  notifications,
  pairing,
  routing,
  settings,
}
