import type { Frequency } from '@evenhouse/core/chores/schedule';
import type { IconName } from '../ui/Icon';

/** Common chores. Their names and descriptions are under `chores.suggestions` in the locales. */
export const SUGGESTIONS = [
  { key: 'bins', icon: 'trash-outline', frequency: 'weekly' },
  { key: 'bathroom', icon: 'water-outline', frequency: 'weekly' },
  { key: 'kitchen', icon: 'sparkles-outline', frequency: 'weekly' },
  { key: 'floors', icon: 'footsteps-outline', frequency: 'biweekly' },
  { key: 'dishes', icon: 'restaurant-outline', frequency: 'daily' },
  { key: 'fridge', icon: 'snow-outline', frequency: 'monthly' },
] as const satisfies { key: string; icon: IconName; frequency: Frequency }[];
