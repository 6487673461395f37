const SENSOR_AT_REST = { pitch: 0, roll: 0, yaw: 0, ax: 0, ay: 0, az: 0 }
const AR_AT_ORIGIN = { x: 0, y: 0, z: 0, tracking: 'normal' }
const NO_INVERSION = { pitch: false, roll: false, yaw: false }

export function createSensorFrame(values = {}) {
  return { mode: 'sensor', sensor: { ...SENSOR_AT_REST, ...values } }
}

export function createArFrame(values = {}) {
  return { mode: 'ar', ar: { ...AR_AT_ORIGIN, ...values } }
}

export function createComboFrame(sensorValues = {}, arValues = {}) {
  return { ...createSensorFrame(sensorValues), ...createArFrame(arValues), mode: 'combo' }
}

export function createControlFrame({ mode = 'sensor', isStreaming = true, invert = {} } = {}) {
  return { mode, isStreaming, invert: { ...NO_INVERSION, ...invert } }
}
