import type { ValidationResult } from '@levare/desktop/src/bounce/bounceEngine'
import type { ValidationId } from '@levare/shared/bounce-text'
import { filmCue, longNamesCue, orchestralTemplate, type ScriptedProject } from './scriptedProjects'

export type BounceScenarioName = keyof typeof bounceScenarios

export type BounceScenario = {
  project: ScriptedProject
  /** The validations that do not pass. */
  findings: ValidationResult[]
  selectedTracks?: string[]
  /** The preflight stays at this validation until it is cancelled. */
  stalledValidationId?: ValidationId
  /** What happens in round 3, at 65 % of a run of four rounds. */
  runFault?: 'error' | 'stall'
}

const mutedTrackWarning: ValidationResult = {
  id: 'mutedTracks',
  status: 'warn',
  code: 'tracksMuted',
  params: { count: 1, names: 'Harp 2' },
}

const nameCollisionFailure: ValidationResult = {
  id: 'outputNames',
  status: 'fail',
  code: 'outputNameCollision',
  params: { firstName: 'Brass', secondName: 'brass', fileName: '3M2_Chase_Brass.wav' },
}

const defaultScenario: BounceScenario = { project: filmCue, findings: [mutedTrackWarning] }

export const bounceScenarios = {
  default: defaultScenario,
  cleanPass: { project: filmCue, findings: [] },
  failingPreflight: { project: filmCue, findings: [mutedTrackWarning, nameCollisionFailure] },
  selection: {
    project: filmCue,
    findings: [],
    selectedTracks: ['Solo Cello', 'Solo Horn', 'Duduk'],
  },
  runError: { ...defaultScenario, runFault: 'error' },
  stalledRound: { ...defaultScenario, runFault: 'stall' },
  stalledPreflight: { ...defaultScenario, stalledValidationId: 'plugins' },
  largeTemplate: { project: orchestralTemplate, findings: [] },
  longNames: { ...defaultScenario, project: longNamesCue },
} satisfies Record<string, BounceScenario>
