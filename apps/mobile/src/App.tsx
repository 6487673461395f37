import { TrueSheetProvider } from '@lodev09/react-native-true-sheet'
import { useEffect, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider } from 'react-i18next'
import { StatusBar } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import type { Application } from './application/Application'
import { ApplicationContext } from './hooks/useApplication'
import { AppNavigator } from './navigation/AppNavigator'
import { LaunchScreen } from './screens/LaunchScreen'
import { RenderErrorScreen } from './screens/RenderErrorScreen'
import { createThemedStyles } from './theme/styles'
import { useIsDark } from './theme/useColors'

type Props = { application: Application }

/** The entry point provides the safe area context around this component. */
export function App({ application }: Props) {
  const styles = useStyles()
  const isDark = useIsDark()
  const [isReady, setIsReady] = useState(false)

  useEffect(() => {
    void application.ready.then(() => setIsReady(true))
  }, [application])

  return (
    <ApplicationContext value={application}>
      <I18nextProvider i18n={application.i18n}>
        <GestureHandlerRootView style={styles.root}>
          <KeyboardProvider>
            <TrueSheetProvider>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                {isReady ? <AppNavigator /> : <LaunchScreen />}
              </ErrorBoundary>
            </TrueSheetProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ApplicationContext>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}))
