import type { AppDriver } from '../appDriver'
import type { AppStates } from './AppStates'

export async function openRoutingMap(app: AppDriver, scenario, query = '') {
  await app.startPreflight(scenario)
  await app.pressButton(/Routing Map.*tracks/)
  if (query) await app.page.getByRole('textbox').fill(query)
}

export const routingStates: AppStates = {
  'no map yet': async (app) => {
    await app.openBouncer()
    await app.pressButton('Routing Map')
  },
  list: (app) => openRoutingMap(app, 'default'),
  filtered: (app) => openRoutingMap(app, 'default', 'viol'),
  'no match': (app) => openRoutingMap(app, 'default', 'theremin'),
  '2,000 rows': (app) => openRoutingMap(app, 'largeTemplate'),
  'long names': (app) => openRoutingMap(app, 'longNames'),
  'all output files': async (app) => {
    await app.startPreflight('largeTemplate')
    await app.pressButton('All 30 files')
  },
}
