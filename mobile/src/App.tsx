import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/crash/CrashBoundary';
import { AppColumn } from './components/home/AppColumn';
import { DataProvider } from './components/sync/DataProvider';
import { Overlays } from './components/ui/Overlays';
import { watchReducedMotion } from './hooks/useReducedMotion';
import { chooseLanguage } from './locales';
import { Navigation } from './navigation/Navigation';
import { setAppServices, type AppServices } from './services/appServices';
import { usePreferences } from './stores/preferences';
import { ThemeProvider } from './theme';

async function restorePreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
  await chooseLanguage(usePreferences.getState().language);
}

/** Builds the app around the vendors that an entry point hands in. */
export function createApp(services: AppServices = {}): ComponentType {
  setAppServices(services);
  // The app starts even if one of these fails: offline, a translation may be out of reach.
  const prepared = Promise.allSettled([
    preventAutoHideAsync(),
    restorePreferences(),
    watchReducedMotion(),
  ]);

  return function App(): ReactElement | null {
    const [ready, setReady] = useState(false);
    useEffect(() => void prepared.then(() => setReady(true)), []);
    if (!ready) return null;
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <AppColumn>
            <CrashBoundary>
              <DataProvider>
                <Navigation />
              </DataProvider>
            </CrashBoundary>
            <Overlays />
          </AppColumn>
        </ThemeProvider>
      </SafeAreaProvider>
    );
  };
}
