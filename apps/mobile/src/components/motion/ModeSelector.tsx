import { motionModeSchema } from '@levare/shared/protocol'
import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { ConfirmationSheet } from '../ui/ConfirmationSheet'
import { Rotate3dIcon } from '../ui/icons'
import { Notice } from '../ui/Notice'
import { SegmentedControl } from '../ui/SegmentedControl'

export function ModeSelector() {
  const { t } = useTranslation()
  const { activeMode, isArSupported, isArDisclosurePending, selectMode, answerArDisclosure } =
    useAppStore('motion', (state) => state)
  const isCameraDenied = useAppStore('permissions', (state) => state.camera === 'denied')

  if (!isArSupported)
    return <Notice tone="info" icon={Rotate3dIcon} message={t('motion.sensorOnly')} />

  const options = motionModeSchema.options.map((mode) => ({
    value: mode,
    label: t(`motion.modes.${mode}`),
    isLocked: mode !== 'sensor' && isCameraDenied,
  }))

  return (
    <>
      <SegmentedControl
        label={t('motion.modeLabel')}
        options={options}
        value={activeMode}
        onChange={selectMode}
      />
      {isArDisclosurePending && (
        <ConfirmationSheet
          text={t('motion.arDisclosure', { returnObjects: true })}
          confirmVariant="primary"
          onAnswer={answerArDisclosure}
        />
      )}
    </>
  )
}
