import { DEFAULT_PRESET } from '@levare/desktop/src/mapping/defaultPreset'
import type { Preset } from '@levare/desktop/src/mapping/mapping'
import { Copy, Pencil, Plus, Trash2 } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { createUniqueName, removeItem, updateItem } from '../../lib/collections'
import { updatePreferences } from '../../stores/consoleStore'
import { ConfirmDialog } from '../ui/ConfirmDialog'
import { IconButton } from '../ui/IconButton'
import { Section } from '../ui/Section'
import { SelectField } from '../ui/SelectField'
import { PresetNameDialog } from './PresetNameDialog'

type Props = { presets: Preset[]; activePreset: Preset }

export function PresetBar({ presets, activePreset }: Props) {
  const { t } = useTranslation()
  const [dialog, setDialog] = useState<'create' | 'duplicate' | 'rename' | 'delete'>()
  const names = presets.map(({ name }) => name)
  const closeDialog = () => setDialog(undefined)

  function addPreset(name: string) {
    const { mappings } = dialog === 'duplicate' ? activePreset : DEFAULT_PRESET
    const preset = { id: crypto.randomUUID(), name, mappings, soloMappingId: null }
    updatePreferences({ presets: [...presets, preset], activePresetId: preset.id })
  }

  return (
    <Section title={t('presets.title')}>
      <div className="flex flex-wrap gap-2">
        <SelectField
          label={t('presets.active')}
          isLabelHidden
          className="grow basis-32"
          value={activePreset.id}
          options={presets.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={(activePresetId) => updatePreferences({ activePresetId })}
        />
        <div className="flex">
          <IconButton icon={Plus} label={t('presets.create')} onClick={() => setDialog('create')} />
          <IconButton
            icon={Copy}
            label={t('presets.duplicate')}
            onClick={() => setDialog('duplicate')}
          />
          <IconButton
            icon={Pencil}
            label={t('presets.rename')}
            onClick={() => setDialog('rename')}
          />
          <IconButton
            icon={Trash2}
            label={t('presets.delete')}
            disabled={presets.length === 1}
            onClick={() => setDialog('delete')}
          />
        </div>
      </div>
      {(dialog === 'create' || dialog === 'duplicate') && (
        <PresetNameDialog
          title={t(`presets.${dialog}`)}
          initialName={dialog === 'duplicate' ? createUniqueName(activePreset.name, names) : ''}
          existingNames={names}
          onSubmit={addPreset}
          onClose={closeDialog}
        />
      )}
      {dialog === 'rename' && (
        <PresetNameDialog
          title={t('presets.rename')}
          initialName={activePreset.name}
          existingNames={names.filter((name) => name !== activePreset.name)}
          onSubmit={(name) =>
            updatePreferences({ presets: updateItem(presets, activePreset.id, { name }) })
          }
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('actions.deleteTitle', { name: activePreset.name })}
          message={t('presets.deleteMessage')}
          confirmLabel={t('actions.delete')}
          onConfirm={() => updatePreferences({ presets: removeItem(presets, activePreset.id) })}
          onClose={closeDialog}
        />
      )}
    </Section>
  )
}
