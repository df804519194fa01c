import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import pillarSerif from './assets/fonts/PillarSerif.ttf';
import CrashScreen from './Components/CrashScreen';
import ToastHost from './Components/ToastHost';
import { ProfilesProvider } from './Context/ProfilesContext';
import { TodayProvider } from './Context/TodayContext';
import { report } from './Device/report';
import RootStack from './Navigation/RootStack';
import { navigationTheme, paperTheme } from './styles/libraryThemes';
import { HANJA_FONT } from './styles/theme';

export default function App() {
  // Home does not use the font, so nothing waits for it.
  useFonts({ [HANJA_FONT]: pillarSerif });

  return (
    <SafeAreaProvider>
      <PaperProvider theme={paperTheme}>
        <ErrorBoundary FallbackComponent={CrashScreen} onError={report}>
          <TodayProvider>
            <ProfilesProvider>
              <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
                <RootStack />
              </NavigationContainer>
            </ProfilesProvider>
          </TodayProvider>
        </ErrorBoundary>
      </PaperProvider>
      <ToastHost />
      <StatusBar style="light" />
    </SafeAreaProvider>
  );
}
