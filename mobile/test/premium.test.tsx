import { act, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Image } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { BillingService } from '../src/services/billing';
import { fakeHouse } from './fakeApi/house';
import { fakePremium } from './fakeApi/premium';
import { openApp, tap } from './support/openApp';
// Loaded now, because compiling the chart library takes longer than a test waits.
import 'victory-native';

const PNG_START = [0x89, 0x50, 0x4e, 0x47];
const mockFiles = new Map<string, Uint8Array>();

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(folder: string, name: string) {
    const uri = `${folder}/${name}`;
    return { uri, create: () => {}, write: (bytes: Uint8Array) => mockFiles.set(uri, bytes) };
  },
}));

function storeWith(answers: Partial<BillingService>) {
  const billing: BillingService = {
    getPackages: async () => [{ id: 'monthly', period: 'month', price: '€2.49' }],
    purchase: async () => null,
    restore: async () => null,
    getEntitlement: async () => null,
    ...answers,
  };
  return { billing };
}

async function share() {
  await tap('Share');
  // The picture is taken once its logo has loaded.
  await act(() => screen.UNSAFE_getByType(Image).props.onLoadEnd());
}

test('after a purchase the charts show, and Share hands the system sheet a PNG file', async () => {
  const flat = fakeHouse();
  fakePremium(flat);
  jest.mocked(captureRef).mockResolvedValue(Buffer.from(PNG_START).toString('base64'));
  const services = storeWith({ purchase: async () => ({ receipt: 'paid' }) });
  await openApp('stats', { ...flat, services });

  await tap('Subscribe for €2.49 a month');
  await screen.findByRole('img', { name: /Bar chart/ });
  await share();

  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0]!;
  expect(uri).toMatch(/^file:\/\/\/cache\/evenhouse-\d{4}-\d\d\.png$/);
  expect(options?.mimeType).toBe('image/png');
  expect([...mockFiles.get(uri)!]).toEqual(PNG_START);
});

test('a picture that cannot be taken says so, and Share works again', async () => {
  const flat = fakeHouse();
  fakePremium(flat, true);
  jest.mocked(captureRef).mockRejectedValue(new Error('Out of memory'));
  await openApp('stats', flat);
  await share();
  await screen.findByText('The picture could not be shared. Try again.');
  await screen.findByRole('button', { name: 'Share', disabled: false });
});

test('a receipt that the server refuses leaves the Paywall up, with its reason', async () => {
  const flat = fakeHouse();
  fakePremium(flat);
  const services = storeWith({ restore: async () => ({ receipt: 'forged' }) });
  await openApp('stats', { ...flat, services });
  await tap('Restore purchases');
  await screen.findByText('The store did not confirm this purchase.');
  expect(screen.queryByText('The house spent')).toBeNull();
});

test('a subscription that the store has renewed comes back by itself', async () => {
  const flat = fakeHouse();
  fakePremium(flat).expiresAt = '2020-01-01T00:00:00.000Z';
  const services = storeWith({ getEntitlement: async () => ({ receipt: 'paid' }) });
  await openApp('stats', { ...flat, services });
  await screen.findByText('The house spent');
});

test('with no billing handed in, the Paywall says that purchases are not available', async () => {
  await openApp('premium', fakeHouse());
  await screen.findByText('Purchases are not available');
  expect(screen.queryByRole('button', { name: 'Restore purchases' })).toBeNull();
});
