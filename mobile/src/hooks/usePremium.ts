import { getEntitlement } from '@evenhouse/core/contracts/premium';
import { useAppNavigation } from '../navigation';
import { useApiQuery } from './useApiQuery';

interface Premium {
  isPremium: boolean;
  /** True for a premium member. For anyone else it opens the Paywall over the current screen. */
  requirePremium: () => boolean;
}

export function usePremium(): Premium {
  const navigation = useAppNavigation();
  const isPremium = useApiQuery(getEntitlement).data?.premium ?? false;
  return {
    isPremium,
    requirePremium: () => {
      if (!isPremium) navigation.navigate('Paywall');
      return isPremium;
    },
  };
}
