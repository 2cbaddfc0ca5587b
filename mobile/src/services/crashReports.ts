import { TurboModuleRegistry } from 'react-native';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

// Importing Firebase throws in a build without its native module, such as Expo Go, and a build
// made without the google-services files has the module but no Firebase app.
async function loadCrashlytics(): Promise<CrashlyticsModule | null> {
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) return null;
  const { getApps } = await import('@react-native-firebase/app');
  return getApps().length > 0 ? import('@react-native-firebase/crashlytics') : null;
}

/** Starting Crashlytics installs its handlers for uncaught errors and rejected promises. */
export async function startCrashReports(): Promise<void> {
  (await loadCrashlytics())?.getCrashlytics();
}

/** Records an error that broke a screen. React keeps those from the global handler. */
export async function reportCrash(error: Error): Promise<void> {
  const crashlytics = await loadCrashlytics();
  crashlytics?.recordError(crashlytics.getCrashlytics(), error);
}
