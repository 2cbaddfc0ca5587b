import type { ReactElement } from 'react';
import { Paywall } from '../../components/premium/Paywall';
import { useAppNavigation } from '../../navigation';
import { goBack } from '../../navigation/goBack';

/** Opens over the screen that needed premium, which so keeps its draft. */
export function PaywallScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Paywall
      onUnlocked={() => {
        // The user may have closed it while the store was still working.
        if (navigation.isFocused()) goBack(navigation);
      }}
    />
  );
}
