import { darkColors, lightColors } from '@levare/shared/theme'
import { TrueSheetProvider } from '@lodev09/react-native-true-sheet'
import { useEffect, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider } from 'react-i18next'
import { StatusBar, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import type { Application } from './application/Application'
import { ApplicationContext } from './hooks/useApplication'
import { AppNavigator } from './navigation/AppNavigator'
import { LaunchScreen } from './screens/LaunchScreen'
import { RenderErrorScreen } from './screens/RenderErrorScreen'
import { IsDarkContext } from './theme/useColors'

type Props = { application: Application }

/** The entry point provides the safe area context around this component. */
export function App({ application }: Props) {
  const isDark = useColorScheme() === 'dark'
  const { background } = isDark ? darkColors : lightColors
  const [isReady, setIsReady] = useState(false)

  useEffect(() => {
    void application.ready.then(() => setIsReady(true))
  }, [application])

  return (
    <ApplicationContext value={application}>
      <I18nextProvider i18n={application.i18n}>
        <IsDarkContext value={isDark}>
          <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
            <KeyboardProvider>
              <TrueSheetProvider>
                <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
                <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                  {isReady ? <AppNavigator /> : <LaunchScreen />}
                </ErrorBoundary>
              </TrueSheetProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </IsDarkContext>
      </I18nextProvider>
    </ApplicationContext>
  )
}
