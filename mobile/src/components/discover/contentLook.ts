import type { ContentType } from '@evenhouse/core/contracts/content';
import type { Tone } from '../../theme';
import type { IconName } from '../ui/Icon';

export const CONTENT_LOOKS: Record<ContentType, { icon: IconName; tone: Tone }> = {
  offer: { icon: 'pricetag', tone: 'brand' },
  event: { icon: 'calendar', tone: 'info' },
  blog: { icon: 'book', tone: 'warning' },
  banner: { icon: 'megaphone', tone: 'neutral' },
};
