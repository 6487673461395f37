import { germanBounceText } from '@levare/shared/bounce-text'
import { germanJobText } from '@levare/shared/job'
import { bouncer } from './bouncer'
import { common } from './common'
import { connect } from './connect'
import { connection } from './connection'
import { motion } from './motion'
import { notifications } from './notifications'
import { pairing } from './pairing'
import { routing } from './routing'
import { settings } from './settings'

export const german = {
  bounceText: germanBounceText,
  job: germanJobText,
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
