import type { AppDriver } from '../appDriver'

/** Functions that bring a freshly installed app into a state, by the state's name. */
export type AppStates = Record<string, (app: AppDriver) => Promise<unknown>>
