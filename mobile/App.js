import { OpenSans_400Regular } from '@expo-google-fonts/open-sans/400Regular';
import { OpenSans_600SemiBold } from '@expo-google-fonts/open-sans/600SemiBold';
import { OpenSans_700Bold } from '@expo-google-fonts/open-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigator } from './app/Navigator.js';
import { SessionProvider } from './context/SessionContext.js';
import { colors, size } from './styles/theme.js';

const FONTS = { OpenSans_400Regular, OpenSans_600SemiBold, OpenSans_700Bold, ...Ionicons.font };

export default function App() {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  return (
    <GestureHandlerRootView style={styles.window}>
      <SafeAreaProvider style={styles.column}>
        <StatusBar style="dark" />
        {fontsLoaded || fontError ? (
          <SessionProvider>
            <Navigator />
          </SessionProvider>
        ) : null}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { width: '100%', maxWidth: size.column },
});
