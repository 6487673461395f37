import { existsSync, readdirSync } from 'node:fs'
import { createBounceController } from '../bounceController'
import { waitForJobState, waitForPhaseEnd } from '../testing/jobView'
import { createArdourEngine } from './ardourEngine'
import { createProjectFixture } from './testing/projectFixture'

// The job process runs at reduced priority, so other test workers can delay it.
jest.setTimeout(120_000)

let controller

afterEach(() => controller.close())

async function createEngineFixture(options = {}) {
  const project = await createProjectFixture(options)
  const { settings, installations } = project
  const openDirectory = jest.fn()
  controller = createBounceController(
    createArdourEngine({ getSettings: () => settings, openDirectory, installations }),
  )
  return { ...project, openDirectory }
}

function finishPreflight() {
  controller.startPreflight('mainPresets')
  return waitForPhaseEnd(controller)
}

describe('a job', () => {
  it('completes through the job process', async () => {
    const { exportDirectory } = await createEngineFixture()
    const { id } = await finishPreflight()

    controller.startRun(id)
    const state = await waitForPhaseEnd(controller)

    expect(state).toMatchObject({ phase: 'completed', projectName: 'Cue', roundCount: 3 })
    expect(readdirSync(exportDirectory)).toHaveLength(3)
  })

  it.each([
    ['cancelled', (id) => controller.cancelJob(id)],
    ['interrupted by a quit', () => {}],
  ])(
    'that is %s ends a stalled exporter and keeps only finished files',
    async (_event, stopJob) => {
      const { exportDirectory, getExporterPid } = await createEngineFixture({
        faults: { 2: 'stall' },
      })
      const { id } = await finishPreflight()
      controller.startRun(id)
      await waitForJobState(controller, ({ percent }) => percent === 50)

      stopJob(id)
      await controller.close()

      expect(() => process.kill(getExporterPid(), 0)).toThrow('ESRCH')
      expect(readdirSync(exportDirectory)).toEqual(['Cue_Strings.wav'])
    },
  )

  it('can start right after a cancelled preflight', async () => {
    await createEngineFixture()
    controller.startPreflight('mainPresets')
    controller.cancelJob(controller.getSnapshot()[0].payload.id)

    expect(await finishPreflight()).toMatchObject({ phase: 'preflightPassed' })
  })

  it('ends with the error of the job process', async () => {
    const { editProject } = await createEngineFixture()
    const { id } = await finishPreflight()
    editProject((text) => text.replaceAll('Brass', 'Winds'))

    controller.startRun(id)

    expect(await waitForPhaseEnd(controller)).toMatchObject({
      phase: 'error',
      code: 'projectChanged',
    })
  })

  it('asks for a new preflight after a change of settings', async () => {
    const { settings } = await createEngineFixture()
    const { id } = await finishPreflight()
    settings.bitDepth = 16

    controller.startRun(id)

    expect(await waitForPhaseEnd(controller)).toMatchObject({
      phase: 'error',
      code: 'settingsChanged',
    })
  })
})

describe('openExportDirectory', () => {
  it('creates and opens the project’s export directory', async () => {
    const { openDirectory, exportDirectory } = await createEngineFixture()

    await controller.openExportDirectory()

    expect(openDirectory).toHaveBeenCalledWith(exportDirectory)
    expect(existsSync(exportDirectory)).toBe(true)
  })

  it('fails without a project', async () => {
    const { settings } = await createEngineFixture()
    settings.projectFile = ''

    expect(await controller.openExportDirectory()).toEqual({ ok: false, error: 'openFailed' })
  })

  it('never opens a file', async () => {
    const { openDirectory, settings } = await createEngineFixture()
    settings.exportDirectory = settings.projectFile

    await controller.openExportDirectory()

    expect(openDirectory).not.toHaveBeenCalled()
  })
})
