import { StyleSheet, View } from 'react-native'
import { Logo } from '../components/ui/Logo'

/** Continues the native launch screen while storage loads. It has no text, as the language is not known yet. */
export function LaunchScreen() {
  return (
    <View style={styles.screen}>
      <Logo size={120} />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
})
