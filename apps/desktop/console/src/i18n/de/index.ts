import { germanBounceText } from '@levare/shared/bounce-text'
import { germanJobText } from '@levare/shared/job'
import * as articulation from './articulation'
import * as bouncer from './bouncer'
import * as common from './common'
import * as connect from './connect'
import * as mappings from './mappings'
import * as settings from './settings'

export const german = {
  ...articulation,
  ...bouncer,
  ...common,
  ...connect,
  ...mappings,
  ...settings,
  bounceText: germanBounceText,
  job: germanJobText,
}
