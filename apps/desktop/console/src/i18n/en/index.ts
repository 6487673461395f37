import { englishBounceText } from '@levare/shared/bounce-text'
import { englishJobText } from '@levare/shared/job'
import * as articulation from './articulation'
import * as bouncer from './bouncer'
import * as common from './common'
import * as connect from './connect'
import * as mappings from './mappings'
import * as settings from './settings'

export const english = {
  ...articulation,
  ...bouncer,
  ...common,
  ...connect,
  ...mappings,
  ...settings,
  bounceText: englishBounceText,
  job: englishJobText,
}
