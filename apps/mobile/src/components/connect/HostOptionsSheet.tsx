import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import type { SavedHost } from '../../stores/hostsStore'
import { Icon } from '../ui/Icon'
import { PencilIcon, StarIcon, StarOffIcon, TrashIcon } from '../ui/icons'
import { List } from '../ui/List'
import { ListRow } from '../ui/ListRow'
import { Sheet, type SheetHandle } from '../ui/Sheet'

type Props = {
  host: SavedHost
  onSelect: (action: 'rename' | 'forget') => void
  onClose: () => void
}

export function HostOptionsSheet({ host, onSelect, onClose }: Props) {
  const { t } = useTranslation()
  const sheetRef = useRef<SheetHandle>(null)
  const toggleFavorite = useAppStore('hosts', (state) => state.toggleFavorite)

  return (
    <Sheet ref={sheetRef} title={host.name} onClose={onClose}>
      <List>
        <ListRow
          leading={<Icon icon={host.isFavorite ? StarOffIcon : StarIcon} color="primary" />}
          title={t(
            host.isFavorite ? 'connect.actions.removeFavorite' : 'connect.actions.addFavorite',
          )}
          detail={t('connect.actions.favoriteHint')}
          onPress={() =>
            sheetRef.current?.dismiss(() => {
              toggleFavorite(host.id)
              onClose()
            })
          }
        />
        <ListRow
          leading={<Icon icon={PencilIcon} color="primary" />}
          title={t('connect.actions.rename')}
          onPress={() => sheetRef.current?.dismiss(() => onSelect('rename'))}
        />
        <ListRow
          leading={<Icon icon={TrashIcon} color="dangerText" />}
          title={t('connect.actions.forget')}
          titleColor="dangerText"
          onPress={() => sheetRef.current?.dismiss(() => onSelect('forget'))}
        />
      </List>
    </Sheet>
  )
}
