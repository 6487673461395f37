import type { Axis } from '@levare/desktop/src/mapping/mapping'
import clsx from 'clsx'
import { useTranslation } from 'react-i18next'
import { clampValue, formatReading } from '../../lib/numbers'
import { useHostState } from '../../stores/consoleStore'
import { AXIS_STYLES, AxisShape } from './AxisShape'

type Props = { axis: Axis; fullScale: number; unit: string }

export function AxisMeter({ axis, fullScale, unit }: Props) {
  const { t, i18n } = useTranslation()
  const value = useHostState((state) => state.motion.inputs[axis])
  const fraction = clampValue((value ?? 0) / fullScale, -1, 1)
  const valueText = value === undefined ? '–' : formatReading(value, i18n.language) + unit

  return (
    <div
      role="meter"
      aria-label={t(`axes.${axis}`)}
      aria-valuemin={-1}
      aria-valuemax={1}
      aria-valuenow={fraction}
      aria-valuetext={valueText}
      className="flex h-7 items-center gap-2"
    >
      <AxisShape axis={axis} />
      <span className="type-tag w-17">{t(`axes.${axis}`)}</span>
      <span className="relative flex flex-1 items-center justify-center">
        <span className="h-3.5 flex-1 overflow-hidden rounded-badge bg-surfaceVariant">
          <span
            className={clsx(
              'ml-auto block h-full w-1/2 origin-left bg-current',
              AXIS_STYLES[axis].className,
            )}
            style={{ transform: `scaleX(${fraction})` }}
          />
        </span>
        <span className="absolute h-5 w-0.5 bg-text" />
      </span>
      <span className="type-mono w-15 text-right whitespace-nowrap">{valueText}</span>
    </div>
  )
}
