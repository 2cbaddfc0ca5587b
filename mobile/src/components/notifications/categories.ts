import type { NoticeCategory } from '@evenhouse/core/contracts/notifications';
import type { Tone } from '../../theme';
import type { IconName } from '../ui/Icon';

export const CATEGORY_LOOKS: Record<NoticeCategory, { icon: IconName; tone: Tone }> = {
  chore: { icon: 'sync-circle-outline', tone: 'info' },
  todo: { icon: 'checkbox-outline', tone: 'brand' },
  bill: { icon: 'receipt-outline', tone: 'warning' },
  chat: { icon: 'chatbubbles-outline', tone: 'info' },
  expense: { icon: 'wallet-outline', tone: 'brand' },
};
