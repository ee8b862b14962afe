import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './src/api/queryClient';
import { missingSettings } from './src/api/settings';
import { CrashBoundary } from './src/components/Common/CrashBoundary';
import { Toasts } from './src/components/Common/Toasts';
import { LockGate } from './src/components/SignIn/LockGate';
import { useChosenColours } from './src/hooks/useChosenColours';
import { useLaunch } from './src/hooks/useLaunch';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashedScreen } from './src/screens/CrashedScreen';
import { LockedScreen } from './src/screens/LockedScreen';
import { MissingSettingsScreen } from './src/screens/MissingSettingsScreen';
import { ColoursContext } from './src/theme/useColours';

void preventAutoHideAsync();

export function App(): ReactNode {
  const launched = useLaunch();
  const colours = useChosenColours();
  if (!launched) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <ColoursContext value={colours}>
          <StatusBar style={colours.scheme === 'dark' ? 'light' : 'dark'} />
          <CrashBoundary fallback={CrashedScreen}>
            <LockGate cover={<LockedScreen />}>
              {missingSettings.length > 0 ? <MissingSettingsScreen names={missingSettings} /> : <RootNavigator />}
            </LockGate>
          </CrashBoundary>
          <Toasts />
        </ColoursContext>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
