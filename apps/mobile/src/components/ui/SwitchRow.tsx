import type { ReactNode } from 'react'
import { ListRow } from './ListRow'
import { Toggle } from './Toggle'

type Props = {
  title: string
  accessibilityLabel?: string
  leading?: ReactNode
  isOn: boolean
  onChange: (isOn: boolean) => void
}

export function SwitchRow({ title, accessibilityLabel = title, leading, isOn, onChange }: Props) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      aria-label={accessibilityLabel}
      title={title}
      titleVariant="body"
      leading={leading}
      trailing={<Toggle isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  )
}
