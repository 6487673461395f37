import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { deviceModels } from '../deviceModels'

type Props = { hasInsets: boolean; children: ReactNode }

/** Provides the insets of the device model that has the window's size. */
export function SimulatedSafeArea({ hasInsets, children }: Props) {
  const { width } = useWindowDimensions()
  const model = hasInsets
    ? Object.values(deviceModels).find((candidate) => candidate.width === width)
    : undefined
  const insets = { top: model?.topInset ?? 0, bottom: model?.bottomInset ?? 0, left: 0, right: 0 }

  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
}
