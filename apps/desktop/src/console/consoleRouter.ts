import { bounceKindSchema } from '@levare/shared/protocol'
import { initTRPC } from '@trpc/server'
import { z } from 'zod'
import type { DesktopServices } from '../desktopServices'
import { preferencesSchema } from '../settings/settings'
import { watchConsoleState } from './consoleState'
import { createDirectory } from './createDirectory'
import { listDirectory } from './listDirectory'

export type HostEndpoint = { addresses: string[]; port: number; isLoopback: boolean }
export type ConsoleContext = DesktopServices & { getEndpoint: () => HostEndpoint }
export type ConsoleRouter = typeof consoleRouter

const { router, procedure } = initTRPC.context<ConsoleContext>().create()

export const consoleRouter = router({
  watchState: procedure.subscription(({ ctx, signal }) => watchConsoleState(ctx, signal)),
  getEndpoint: procedure.query(({ ctx }) => ctx.getEndpoint()),
  listDirectory: procedure.input(z.string()).query(({ input }) => listDirectory(input)),
  createDirectory: procedure
    .input(z.object({ parentDirectory: z.string(), name: z.string() }))
    .mutation(({ input }) => createDirectory(input.parentDirectory, input.name)),

  updatePreferences: procedure
    .input(preferencesSchema.partial())
    .mutation(({ ctx, input }) => ctx.updatePreferences(input)),
  saveSettings: procedure.mutation(({ ctx }) => ctx.settingsStore.saveSettings()),
  acknowledgeBackup: procedure.mutation(({ ctx }) => ctx.settingsStore.acknowledgeBackup()),
  connectMidiPorts: procedure.mutation(({ ctx }) => ctx.connectMidiPorts()),

  enablePairing: procedure.mutation(({ ctx }) => ctx.hostServer.enablePairing()),
  revokePhone: procedure
    .input(z.string())
    .mutation(({ ctx, input }) => ctx.hostServer.revokePhone(input)),

  selectArticulation: procedure
    .input(z.object({ setId: z.string(), techniqueId: z.string().optional() }))
    .mutation(({ ctx, input }) =>
      ctx.articulationTracker.selectArticulation(input.setId, input.techniqueId),
    ),
  learnTrigger: procedure.subscription(async function* ({ ctx, signal }) {
    yield await ctx.learnTrigger(signal)
  }),

  startPreflight: procedure
    .input(bounceKindSchema)
    .mutation(({ ctx, input }) => ctx.bounceController.startPreflight(input)),
  startRun: procedure
    .input(z.string())
    .mutation(({ ctx, input }) => ctx.bounceController.startRun(input)),
  cancelJob: procedure
    .input(z.string())
    .mutation(({ ctx, input }) => ctx.bounceController.cancelJob(input)),
  openExportDirectory: procedure.mutation(({ ctx }) => ctx.bounceController.openExportDirectory()),
})
