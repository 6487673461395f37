import { ArrowUp, ChevronRight, FileMusic, Folder, FolderPlus, House } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDirectoryListing } from '../../hooks/useDirectoryListing'
import { getBaseName } from '../../lib/paths'
import { Button } from '../ui/Button'
import { Dialog } from '../ui/Dialog'
import { IconButton } from '../ui/IconButton'
import { TextField } from '../ui/TextField'
import { NewDirectoryForm } from './NewDirectoryForm'

export type PathSetting = 'projectFile' | 'exportDirectory'

type Props = {
  setting: PathSetting
  initialPath: string
  onChoose: (path: string) => void
  onClose: () => void
}

/** Browses the host's file system, because a browser's own picker does not reveal paths. */
export function PathDialog({ setting, initialPath, onChoose, onClose }: Props) {
  const { t } = useTranslation()
  const { listing, error, isLoading, pathText, setPathText, openPath } =
    useDirectoryListing(initialPath)
  const [isCreating, setIsCreating] = useState(false)
  const entries = listing?.entries.filter((entry) => entry.isDirectory || setting === 'projectFile')
  const parentDirectory = listing?.parentDirectory ?? null

  function choosePath(path: string) {
    onChoose(path)
    onClose()
  }

  return (
    <Dialog title={t(`bounceSetup.${setting}.choose`)} onClose={onClose}>
      <form className="flex items-start gap-2" action={() => openPath(pathText)}>
        <TextField
          label={t('pathDialog.path')}
          className="flex-1"
          isMonospaced
          value={pathText}
          error={error && t(`pathDialog.${error}`)}
          onChange={(event) => setPathText(event.target.value)}
        />
        <Button
          type="submit"
          icon={ChevronRight}
          isLoading={isLoading}
          aria-label={t('pathDialog.open')}
          className="mt-6"
        />
      </form>
      <div className="panel flex h-80 flex-col">
        <div className="flex items-center px-1">
          <IconButton
            icon={ArrowUp}
            label={t('pathDialog.parent')}
            disabled={!parentDirectory}
            onClick={() => openPath(parentDirectory)}
          />
          <p role="status" className="type-bodyEmphasis flex-1 truncate">
            {getBaseName(listing?.directory ?? '')}
          </p>
          {setting === 'exportDirectory' && (
            <IconButton
              icon={FolderPlus}
              label={t('pathDialog.newDirectory')}
              disabled={!listing}
              onClick={() => setIsCreating(true)}
            />
          )}
          <IconButton icon={House} label={t('pathDialog.home')} onClick={() => openPath('~')} />
        </div>
        {entries?.length === 0 ? (
          <p className="m-auto p-4 text-center text-textMuted">
            {t(`bounceSetup.${setting}.empty`)}
          </p>
        ) : (
          <ul key={listing?.directory} className="overflow-y-auto">
            {entries?.map(({ name, path, isDirectory }) => (
              <li key={path} className="border-b-1 border-divider">
                <button
                  type="button"
                  className="panel-row pressable min-h-target"
                  onClick={() => (isDirectory ? openPath(path) : choosePath(path))}
                >
                  {isDirectory ? (
                    <Folder size={20} />
                  ) : (
                    <FileMusic size={20} className="text-primary" />
                  )}
                  <span className="flex-1 wrap-anywhere">{name}</span>
                  {isDirectory && <ChevronRight size={18} className="text-textMuted" />}
                </button>
              </li>
            ))}
          </ul>
        )}
      </div>
      {isCreating && listing && (
        <NewDirectoryForm
          parentDirectory={listing.directory}
          onCreated={openPath}
          onClose={() => setIsCreating(false)}
        />
      )}
      {setting === 'exportDirectory' && !isCreating && (
        <div className="dialog-actions">
          <Button onClick={() => choosePath('')}>{t('pathDialog.useDefault')}</Button>
          <Button
            variant="primary"
            disabled={pathText !== listing?.directory}
            onClick={() => choosePath(pathText)}
          >
            {t('pathDialog.useDirectory')}
          </Button>
        </div>
      )}
    </Dialog>
  )
}
