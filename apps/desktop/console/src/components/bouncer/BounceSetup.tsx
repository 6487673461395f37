import { BIT_DEPTHS, type BounceSettings } from '@levare/desktop/src/bounce/bounceSettings'
import { ChevronRight } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { getBaseName, getParentPath } from '../../lib/paths'
import { PathText } from '../ui/PathText'
import { Section } from '../ui/Section'
import { SegmentedControl } from '../ui/SegmentedControl'
import { FileNamePatternField } from './FileNamePatternField'
import type { PathSetting } from './PathDialog'

const PATH_SETTINGS: PathSetting[] = ['projectFile', 'exportDirectory']

type Props = {
  settings: BounceSettings
  onChange: (changes: Partial<BounceSettings>) => void
  onBrowse: (setting: PathSetting) => void
}

export function BounceSetup({ settings, onChange, onBrowse }: Props) {
  const { t } = useTranslation()
  return (
    <Section title={t('bounceSetup.title')} footnote={t('bounceSetup.hint')}>
      <div className="panel *:p-4">
        {PATH_SETTINGS.map((setting) => (
          <button
            key={setting}
            type="button"
            aria-haspopup="dialog"
            className="panel-row pressable"
            onClick={() => onBrowse(setting)}
          >
            <span className="flex flex-1 flex-col gap-0.5 wrap-anywhere">
              <span className="type-detail text-textMuted">
                {t(`bounceSetup.${setting}.label`)}
              </span>
              <span className="type-bodyEmphasis">
                {getBaseName(settings[setting]) || t(`bounceSetup.${setting}.unset`)}
              </span>
              {settings[setting] && (
                <span className="text-textSubtle">
                  <PathText path={getParentPath(settings[setting])} />
                </span>
              )}
            </span>
            <ChevronRight size={18} className="text-textMuted" />
          </button>
        ))}
        <FileNamePatternField
          pattern={settings.fileNamePattern}
          projectName={getBaseName(settings.projectFile).replace(/\.ardour$/, '')}
          onCommit={(fileNamePattern) => onChange({ fileNamePattern })}
        />
        <div>
          <SegmentedControl
            label={t('bounceSetup.bitDepth')}
            value={settings.bitDepth}
            options={BIT_DEPTHS.map((value) => ({
              value,
              label: t(value === 32 ? 'bounceSetup.floatDepth' : 'bounceSetup.integerDepth', {
                bits: value,
              }),
            }))}
            onChange={(bitDepth) => onChange({ bitDepth })}
          />
        </div>
      </div>
    </Section>
  )
}
