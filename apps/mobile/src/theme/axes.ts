import type { ColorToken } from '@levare/shared/theme'

export const ATTITUDE_AXES = ['pitch', 'roll', 'yaw'] as const
export const POSITION_AXES = ['x', 'y', 'z'] as const

export type AttitudeAxis = (typeof ATTITUDE_AXES)[number]
export type Axis = AttitudeAxis | (typeof POSITION_AXES)[number]

type AxisAppearance = {
  shape: 'circle' | 'square' | 'triangle'
  color: ColorToken
  /** Position axes are in meters and have outlined shapes. */
  isPosition: boolean
}

export const axisAppearances: Record<Axis, AxisAppearance> = {
  pitch: { shape: 'circle', color: 'primary', isPosition: false },
  roll: { shape: 'square', color: 'danger', isPosition: false },
  yaw: { shape: 'triangle', color: 'warning', isPosition: false },
  x: { shape: 'square', color: 'danger', isPosition: true },
  y: { shape: 'circle', color: 'primary', isPosition: true },
  z: { shape: 'triangle', color: 'warning', isPosition: true },
}
