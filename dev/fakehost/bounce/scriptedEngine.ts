import {
  BounceError,
  type BounceEngine,
  type JobContext,
  type ValidationResult,
} from '@levare/desktop/src/bounce/bounceEngine'
import type { ValidationId } from '@levare/shared/bounce-text'
import type { BounceKind, RoutingEntry } from '@levare/shared/protocol'
import { bounceScenarios, type BounceScenario, type BounceScenarioName } from './scenarios'

const VALIDATION_DURATION_MS = 400
const RUN_DURATION_MS = 20_000
const STEPS_PER_ROUND = 20
const FAULT_STEP_INDEX = 52
const PROJECT_AGE_MS = 12 * 60_000

const VALIDATION_IDS: ValidationId[] = [
  'media',
  'mutedTracks',
  'plugins',
  'outputNames',
  'exportDirectory',
  'diskSpace',
]

type Options = {
  scenario?: BounceScenarioName
  /** 2 runs the script twice as fast. */
  speedFactor?: number
}

export type ScriptedEngine = BounceEngine & {
  /** Applies from the next preflight. */
  setScenario: (scenario: BounceScenarioName) => void
  setSpeedFactor: (speedFactor: number) => void
  setCanOpenExportDirectory: (canOpen: boolean) => void
}

/** A `BounceEngine` that follows a script on timers and touches no file. */
export function createScriptedEngine(options: Options = {}): ScriptedEngine {
  let { scenario: scenarioName = 'default', speedFactor = 1 } = options
  let canOpenExportDirectory = true

  /** A `durationMs` of `Infinity` waits until `signal` is aborted. */
  function waitForDuration(durationMs: number, signal: AbortSignal): Promise<void> {
    signal.throwIfAborted()
    return new Promise((resolve, reject) => {
      const handleTimeout = () => {
        signal.removeEventListener('abort', handleAbort)
        resolve()
      }
      const handleAbort = () => {
        clearTimeout(timer)
        reject(new Error('The scripted job was aborted'))
      }
      const timer =
        durationMs === Infinity ? undefined : setTimeout(handleTimeout, durationMs / speedFactor)
      signal.addEventListener('abort', handleAbort)
    })
  }

  async function exportFiles(scenario: BounceScenario, fileNames: string[], context: JobContext) {
    const stepCount = fileNames.length * STEPS_PER_ROUND
    for (const [index, fileName] of fileNames.entries()) {
      for (let step = index * STEPS_PER_ROUND; step < (index + 1) * STEPS_PER_ROUND; step++) {
        context.reportProgress({ fraction: step / stepCount, roundIndex: index + 1 })
        const fault = step === FAULT_STEP_INDEX ? scenario.runFault : undefined
        if (fault === 'error') throw new BounceError({ code: 'exportFailed', params: { fileName } })
        const durationMs = fault === 'stall' ? Infinity : RUN_DURATION_MS / stepCount
        await waitForDuration(durationMs, context.signal)
      }
    }
  }

  return {
    async runPreflight(kind, context) {
      const scenario: BounceScenario = bounceScenarios[scenarioName]
      const results = getValidationResults(scenario, kind)
      context.reportProject({
        projectName: scenario.project.name,
        projectSavedAt: new Date(Date.now() - PROJECT_AGE_MS).toISOString(),
      })
      results.forEach(({ id }) => context.reportValidation({ id, status: 'pending' }))

      for (const [index, result] of results.entries()) {
        const isStalled = result.id === scenario.stalledValidationId
        await waitForDuration(isStalled ? Infinity : VALIDATION_DURATION_MS, context.signal)
        context.reportValidation(result)
        context.reportProgress({ fraction: (index + 1) / results.length })
      }

      const entries = getRoutingEntries(scenario, kind)
      const fileNames = [...new Set(entries.map(({ outputName }) => outputName))]
      context.reportRouting({ entries, fileNames })
      return { exportFiles: (runContext) => exportFiles(scenario, fileNames, runContext) }
    },
    openExportDirectory: () =>
      canOpenExportDirectory
        ? Promise.resolve()
        : Promise.reject(new Error('canOpenExportDirectory is false')),
    setScenario(value) {
      scenarioName = value
    },
    setSpeedFactor(value) {
      speedFactor = value
    },
    setCanOpenExportDirectory(value) {
      canOpenExportDirectory = value
    },
  }
}

function getValidationResults(scenario: BounceScenario, kind: BounceKind): ValidationResult[] {
  const results = VALIDATION_IDS.map<ValidationResult>(
    (id) => scenario.findings.find((finding) => finding.id === id) ?? { id, status: 'pass' },
  )
  if (kind === 'mainPresets') return results

  const selectionResult: ValidationResult = scenario.selectedTracks
    ? { id: 'selection', status: 'pass' }
    : { id: 'selection', status: 'fail', code: 'nothingSelected' }
  return [selectionResult, ...results.filter(({ id }) => id !== 'mutedTracks')]
}

function getRoutingEntries(scenario: BounceScenario, kind: BounceKind): RoutingEntry[] {
  const { project, selectedTracks = [] } = scenario
  return Object.entries(project.buses).flatMap(([bus, tracks]) =>
    tracks
      .filter((track) => kind === 'mainPresets' || selectedTracks.includes(track))
      .map((track) => ({
        source: track,
        destination: bus,
        outputName: `${project.name}_${kind === 'mainPresets' ? bus : track}.wav`,
      })),
  )
}
