import { radii, spacing } from '@levare/shared/theme'
import { TrueSheet } from '@lodev09/react-native-true-sheet'
import { useImperativeHandle, useRef, type ReactNode, type Ref, type RefObject } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native'
import { useColors, useIsDark } from '../../theme/useColors'
import { IconButton } from './IconButton'
import { XIcon } from './icons'
import { Text } from './Text'

export type SheetHandle = {
  /** Animates the sheet out, then calls `onDismissed` in place of `onClose`. */
  dismiss: (onDismissed: () => void) => void
}

type Props = {
  ref?: Ref<SheetHandle>
  title: string
  overline?: string
  /** Focused once the sheet is on screen; Android opens no keyboard before that. */
  initialFocusRef?: RefObject<TextInput | null>
  /** Called once the user has closed the sheet. It must unmount the sheet. */
  onClose: () => void
  /** While this is set, the user cannot close the sheet, and each attempt calls it. */
  onCloseAttempt?: () => void
  children: ReactNode
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  ref,
  title,
  overline,
  initialFocusRef,
  onClose,
  onCloseAttempt,
  children,
}: Props) {
  const { t } = useTranslation()
  const colors = useColors()
  // A dimmed dark screen is almost as dark as `background`, so the sheet is a step lighter there.
  const backgroundColor = useIsDark() ? colors.surface : colors.background
  const sheetRef = useRef<TrueSheet>(null)
  const scrollViewRef = useRef<ScrollView>(null)
  const isDismissingRef = useRef(false)

  function dismissSheet(onDismissed: () => void) {
    if (isDismissingRef.current) return
    isDismissingRef.current = true
    void sheetRef.current?.dismiss().then(onDismissed)
  }

  function handleDidDismiss() {
    if (!isDismissingRef.current) onClose()
  }

  useImperativeHandle(ref, () => ({ dismiss: dismissSheet }))

  return (
    <TrueSheet
      ref={sheetRef}
      scrollableRef={scrollViewRef}
      detents={['auto']}
      initialDetentIndex={0}
      presentation="form"
      dismissible={!onCloseAttempt}
      cornerRadius={radii.sheet}
      backgroundColor={backgroundColor}
      backgroundStyle={{ backgroundColor }}
      grabberOptions={{ color: colors.divider, adaptive: false, topMargin: spacing.sm }}
      accessibilityOptions={{
        paneTitle: title,
        grabberLabel: t('common.sheet.grabber'),
        grabberHint: t('common.sheet.grabberHint'),
        expandedValue: t('common.sheet.expanded'),
        collapsedValue: t('common.sheet.collapsed'),
      }}
      onDidPresent={() => initialFocusRef?.current?.focus()}
      onDidDismiss={handleDidDismiss}
      onDismissAttempt={onCloseAttempt}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            {overline !== undefined && (
              <Text variant="sectionLabel" color="textMuted">
                {overline}
              </Text>
            )}
            <Text role="heading" variant={overline === undefined ? 'heading' : 'title'}>
              {title}
            </Text>
          </View>
          <IconButton
            icon={XIcon}
            label={t('common.close')}
            onPress={onCloseAttempt ?? (() => dismissSheet(onClose))}
          />
        </View>
        {children}
      </ScrollView>
    </TrueSheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg + spacing.xs, paddingTop: spacing.xl },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.sm },
  titles: { flex: 1, alignSelf: 'center' },
})
