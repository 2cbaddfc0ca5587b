import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '../src/components/crash/CrashBoundary';
import { tap } from './support/openApp';

const mockFirebase = { apps: [] as object[], recordError: jest.fn(), getCrashlytics: jest.fn() };
jest.mock('@react-native-firebase/app', () => ({ getApps: () => mockFirebase.apps }));
jest.mock('@react-native-firebase/crashlytics', () => mockFirebase);

test('a broken screen offers a retry', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Cannot draw');
    return <Text>Mended</Text>;
  }
  await renderAsync(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  await screen.findByText('Something went wrong');

  broken = false;
  await tap('Try again');
  await screen.findByText('Mended');
  logged.mockRestore();
});

test.each([
  ['without the native module', null, [{}], 0],
  ['without the google-services files', {}, [], 0],
  ['with both', {}, [{}], 1],
])('a build %s runs, and records only if it can', async (_build, nativeModule, apps, records) => {
  mockFirebase.apps = apps;
  await jest.isolateModulesAsync(async () => {
    jest.doMock('react-native', () => ({ TurboModuleRegistry: { get: () => nativeModule } }));
    require('../src/services/crashReports').reportCrash(new Error('Cannot draw'));
    await new Promise((resolve) => setTimeout(resolve));
    jest.dontMock('react-native');
  });
  expect(mockFirebase.getCrashlytics).toHaveBeenCalledTimes(records);
  expect(mockFirebase.recordError).toHaveBeenCalledTimes(records);
});
