import { useEntitlement } from '../api/premiumApi';
import { useAppNavigation } from '../navigation';

interface Premium {
  isPremium: boolean;
  /** True for a premium member. For anyone else it opens the Paywall over the current screen. */
  requirePremium: () => boolean;
}

export function usePremium(): Premium {
  const navigation = useAppNavigation();
  const isPremium = useEntitlement().data?.premium ?? false;
  return {
    isPremium,
    requirePremium: () => {
      if (!isPremium) navigation.navigate('Paywall');
      return isPremium;
    },
  };
}
