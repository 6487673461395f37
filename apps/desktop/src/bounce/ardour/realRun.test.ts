import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { LOAD_TIMEOUT_MS, PROGRESS_TIMEOUT_MS, runExporter } from './exporter'
import { exportFiles } from './realRun'
import { createProjectFixture, createRecordingContext } from './testing/projectFixture'

/** A project after its preflight. */
async function createRunFixture(options = {}, settings = {}) {
  const project = await createProjectFixture(options)
  Object.assign(project.settings, settings)
  const { plan } = await project.runPreflight()
  const context = createRecordingContext()
  return {
    ...project,
    context,
    runExport: () => exportFiles(plan, context),
    listOutputs: () => readdirSync(project.exportDirectory).sort(),
  }
}

afterEach(() => jest.useRealTimers())

describe('a successful run', () => {
  it('leaves exactly the previewed files', async () => {
    const { runExport, listOutputs } = await createRunFixture()

    await runExport()

    expect(listOutputs()).toEqual(['Cue_Brass.wav', 'Cue_Full Mix.wav', 'Cue_Strings.wav'])
  })

  it('sanitizes special characters in bus names', async () => {
    const names = ['Tom 12"', 'Brass/Low', '../x', '$(id)', '-o', 'Flöte']
    const { runExport, listOutputs } = await createRunFixture(
      { tracks: [{ name: 'Sampler', outputs: names }], buses: names.map((name) => ({ name })) },
      { fileNamePattern: '{stem}' },
    )

    await runExport()

    expect(listOutputs()).toEqual([
      '$(id).wav',
      'Brass-Low.wav',
      'Flöte.wav',
      'Full Mix.wav',
      'Tom 12.wav',
      'o.wav',
      'x.wav',
    ])
  })

  it('reports the start of each round as a share of the whole run', async () => {
    const { runExport, context } = await createRunFixture({ tracks: [{ name: 'Piano' }] })

    await runExport()

    expect(context.reportProgress).toHaveBeenCalledWith({ roundIndex: 1, fraction: 0 })
    expect(context.reportProgress).toHaveBeenCalledWith({ roundIndex: 2, fraction: 0.5 })
  })

  it.each([
    ['silence', 'outputsSilent'],
    ['clipping', 'outputsClipped'],
  ])('warns about %s in a file', async (fault, code) => {
    const { runExport, context } = await createRunFixture({ faults: { 2: fault } })

    await runExport()

    expect(context.reportValidation.mock.lastCall).toMatchObject([
      { status: 'warn', code, params: { count: 1, names: 'Cue_Brass.wav' } },
    ])
  })

  it('completes although the project is saved during it', async () => {
    const { runExport, context, editProject, listOutputs } = await createRunFixture()
    context.reportProgress.mockImplementationOnce(() => editProject((text) => `${text}\n`))

    await runExport()

    expect(listOutputs()).toHaveLength(3)
  })
})

describe('a change after the preflight', () => {
  it('stops the run if the project was edited', async () => {
    const { runExport, editProject } = await createRunFixture()

    editProject((text) => text.replaceAll('Brass', 'Winds'))

    await expect(runExport()).rejects.toThrow('projectChanged')
  })

  it('stops the run if a media file was replaced', async () => {
    const { runExport, hornFile } = await createRunFixture()

    writeFileSync(hornFile, 'another take')

    await expect(runExport()).rejects.toThrow('projectChanged')
  })

  it('discards the round during which a media file disappeared', async () => {
    const { runExport, context, hornFile, listOutputs } = await createRunFixture()

    context.reportProgress.mockImplementationOnce(() => rmSync(hornFile))

    await expect(runExport()).rejects.toThrow('projectChanged')
    expect(listOutputs()).toEqual([])
  })

  it('stops before the first round if a target file appeared', async () => {
    const { runExport, exportDirectory, listOutputs } = await createRunFixture()
    const file = path.join(exportDirectory, 'Cue_Full Mix.wav')

    mkdirSync(exportDirectory)
    writeFileSync(file, 'another mix')

    await expect(runExport()).rejects.toThrow('outputExists')
    expect(listOutputs()).toEqual(['Cue_Full Mix.wav'])
    expect(readFileSync(file, 'utf8')).toBe('another mix')
  })
})

describe('a faulty exporter', () => {
  it('completes the run after a crash that does not repeat', async () => {
    const { runExport, listOutputs } = await createRunFixture({ faults: { 2: 'transientCrash' } })

    await runExport()

    expect(listOutputs()).toEqual(['Cue_Brass.wav', 'Cue_Full Mix.wav', 'Cue_Strings.wav'])
  })

  it.each(['crash', 'truncation'])('leaves only the finished files after a %s', async (fault) => {
    const { runExport, listOutputs } = await createRunFixture({ faults: { 2: fault } })

    const { bounceMessage } = await runExport().catch((error) => error)

    expect(bounceMessage).toEqual({ code: 'exportFailed', params: { fileName: 'Cue_Brass.wav' } })
    expect(listOutputs()).toEqual(['Cue_Strings.wav'])
  })

  it('ends the run in an error after 120 s without progress', async () => {
    const { runExport, context, listOutputs } = await createRunFixture({ faults: { 1: 'stall' } })
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick'] })
    const result = runExport().catch((error) => error)
    await new Promise((resolve) => {
      context.reportProgress.mockImplementation(({ fraction }) => fraction > 1 / 6 && resolve())
    })

    jest.advanceTimersByTime(PROGRESS_TIMEOUT_MS)
    const { bounceMessage } = await result

    expect(bounceMessage).toMatchObject({ code: 'exportStalled', params: { seconds: 120 } })
    expect(listOutputs()).toEqual([])
  })

  it('is stopped if it never finishes loading', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick'] })
    const result = runExporter({
      command: [process.execPath, '--eval', 'setInterval(() => {}, 1000)'],
      snapshotFile: 'Cue.ardour',
      outputFile: 'round-1.wav',
      signal: new AbortController().signal,
    })

    jest.advanceTimersByTime(LOAD_TIMEOUT_MS)

    expect(await result).toEqual({ status: 'stalled', timeoutMs: 600_000 })
  })
})
