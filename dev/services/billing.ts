import { confirm } from '@evenhouse/mobile/src/components/ui/confirm';
import type {
  BillingPackage,
  BillingService,
  StorePurchase,
} from '@evenhouse/mobile/src/services/billing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { TestReceipt } from './testReceipt';

const STORAGE_KEY = 'dev.testStoreReceipt';
const DAY_MS = 86_400_000;

const PACKAGES: (BillingPackage & { days: number | null })[] = [
  { id: 'yearly', period: 'year', price: '€19.99', days: 365 },
  { id: 'monthly', period: 'month', price: '€2.49', days: 30 },
  { id: 'lifetime', period: 'lifetime', price: '€49.99', days: null },
];

const ask = (message: string, confirmLabel: string, cancelLabel: string): Promise<boolean> =>
  confirm({ title: 'Test store', message, confirmLabel, cancelLabel });

async function keep(purchaseId: string, days: number | null): Promise<StorePurchase> {
  const expiresAt = days === null ? null : new Date(Date.now() + days * DAY_MS).toISOString();
  const receipt = JSON.stringify({ purchaseId, expiresAt } satisfies TestReceipt);
  await AsyncStorage.setItem(STORAGE_KEY, receipt);
  return { receipt };
}

async function kept(): Promise<(StorePurchase & TestReceipt) | null> {
  const receipt = await AsyncStorage.getItem(STORAGE_KEY);
  return receipt ? { receipt, ...JSON.parse(receipt) } : null;
}

/** A store on this device. Its dialogs choose the outcome, and "Restore" toggles the subscription. */
export const localBilling: BillingService = {
  getPackages: async () => PACKAGES,

  async purchase(id) {
    const wanted = PACKAGES.find((offered) => offered.id === id);
    if (!wanted) throw new Error(`The test store has no package "${id}"`);
    if (!(await ask(`Pay ${wanted.price}? Nothing is charged.`, 'Pay', 'Cancel'))) return null;
    if (!(await ask('Does the payment go through?', 'Approve', 'Decline'))) {
      throw new Error('The test store declined the payment');
    }
    return keep(randomUUID(), wanted.days);
  },

  async restore() {
    const purchase = await kept();
    if (!purchase) return null;
    const running = await ask('Is the subscription still running?', 'Running', 'Ended');
    return keep(purchase.purchaseId, running ? 30 : -1);
  },

  async getEntitlement() {
    const purchase = await kept();
    return purchase?.expiresAt && Date.parse(purchase.expiresAt) < Date.now() ? null : purchase;
  },
};
