import type { Bill } from '@evenhouse/core/contracts/bills';
import { t } from '../../locales';
import type { Tone } from '../../theme';

export const STATUS_TONES: Record<Bill['status'], Tone> = {
  overdue: 'danger',
  upcoming: 'info',
  paid: 'brand',
};

export function reminderText(daysBefore: number): string {
  return daysBefore === 0
    ? t('bills.remindOnTheDay')
    : t('bills.remindBefore', { count: daysBefore });
}
