import { createTheme, ThemeProvider } from '@rneui/themed';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { palette, tones } from '@/constants/theme';
import { CrashBoundary } from '@/src/components/shell/CrashBoundary';
import { LaunchProblem } from '@/src/components/shell/LaunchProblem';
import { useLaunch } from '@/src/hooks/useLaunch';
import { drivingChanged } from '@/src/store/session';
import { Navigator } from './Navigator';

void preventAutoHideAsync();

const THEME = createTheme({
  mode: 'light',
  lightColors: {
    primary: tones.brand.dark,
    background: palette.page,
    black: palette.ink,
    grey3: palette.supporting,
    error: tones.failed.dark,
  },
});

export function App() {
  const { launch, relaunch } = useLaunch();
  useEffect(() => {
    if (launch) hide();
  }, [launch]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeProvider theme={THEME}>
          {launch?.store && (
            <Provider store={launch.store}>
              <CrashBoundary onLeave={() => launch.store.dispatch(drivingChanged(null))}>
                <Navigator />
              </CrashBoundary>
            </Provider>
          )}
          {launch?.problem && <LaunchProblem problem={launch.problem} onRetry={relaunch} />}
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // The width only matters in a desktop browser.
  root: { flex: 1, width: '100%', maxWidth: 560, marginHorizontal: 'auto' },
});
