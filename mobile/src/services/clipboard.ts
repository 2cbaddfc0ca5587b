import { setStringAsync } from 'expo-clipboard';
import { toast } from '../components/ui/toast';
import { t } from '../locales';

/** Copies, and says so in a toast. */
export async function copyText(text: string, message: string = t('common.copied')): Promise<void> {
  toast({ message: (await setStringAsync(text)) ? message : t('common.copyFailed') });
}
