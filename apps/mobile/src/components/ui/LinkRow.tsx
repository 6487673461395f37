import { Icon } from './Icon'
import { ChevronRightIcon, type LucideIcon } from './icons'
import { ListRow } from './ListRow'

type Props = { icon: LucideIcon; title: string; value?: string; onPress: () => void }

/** A list row that pushes a screen. */
export function LinkRow({ icon, ...rowProps }: Props) {
  return (
    <ListRow
      leading={<Icon icon={icon} color="primary" />}
      trailing={<Icon icon={ChevronRightIcon} color="textSubtle" />}
      {...rowProps}
    />
  )
}
