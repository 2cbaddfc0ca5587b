import { randomUUID } from 'node:crypto';
import { setAvatar } from '@evenhouse/core/contracts/photos';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync } from 'expo-image-picker';
import { enqueue } from '../src/stores/outbox';
import { userPrefix } from '../src/stores/storageKeys';
import { fakeHouse, fakeUser } from './fakeApi/house';
import { Refusal, serve, setOnline } from './fakeApi/server';
import { openApp, tap } from './support/openApp';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///IMG_0001.HEIC' }] }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

test('a picked photo is shrunk to a JPEG on the phone, and a failed upload can be retried', async () => {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///small.jpg', base64: btoa('jpeg bytes') }));
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width: 3024, height: 4032, saveAsync }),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  const user = fakeUser();
  const upload = serve(setAvatar, () => user).mockRejectedValueOnce(
    new Refusal(503, 'unavailable') as never,
  );

  await openApp('settings', { user });
  await tap('Change profile photo');
  await tap('Choose from library');
  await tap('Try again');

  await waitFor(() => expect(upload).toHaveBeenCalledTimes(2));
  expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(Buffer.from(upload.mock.calls[1][0].body as never).toString()).toBe('jpeg bytes');
});

test('a denied camera says what to do', async () => {
  await openApp('settings', { user: fakeUser() });
  await tap('Change profile photo');
  await tap('Take a photo');
  await screen.findByText(/may not use the camera/);
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('signing out warns of unsent items, works offline and clears the device', async () => {
  const clearPictures = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  const flat = fakeHouse();
  await openApp('settings', flat);
  await screen.findByText('Sign out');
  await act(async () => {
    setOnline(false);
    await enqueue('message', {
      houseId: flat.house.id,
      clientId: randomUUID(),
      text: 'Back at six',
    });
  });

  // `tap` would wait for the handler, which waits for the answer.
  fireEvent.press(screen.getByText('Sign out'));
  await screen.findByText('1 item has not been sent');
  await tap('Sign out anyway');
  await screen.findByRole('button', { name: 'Sign in' });
  expect(await AsyncStorage.getAllKeys()).not.toContainEqual(
    expect.stringContaining(userPrefix(flat.user.id)),
  );
  expect(clearPictures).toHaveBeenCalled();
});
