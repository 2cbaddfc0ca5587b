import { TurboModuleRegistry } from 'react-native';

type Recorder = (error: Error) => void;

async function startCrashlytics(): Promise<Recorder | null> {
  // Importing Firebase throws in a build without its native module, such as Expo Go.
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) return null;
  // A build made without the google-services files has the module but no Firebase app.
  const { getApps } = await import('@react-native-firebase/app');
  if (getApps().length === 0) return null;

  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  return (error) => recordError(crashlytics, error);
}

// Started with the app, since that installs the handlers for uncaught errors and rejections.
const recorder = startCrashlytics();

/** Records an error that broke a screen. React keeps those from the global handler. */
export function reportCrash(error: Error): void {
  void recorder.then((record) => record?.(error));
}
