import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { redeem, useEntitlement } from '../../api/premiumApi';
import { getAppServices } from '../../services/appServices';

/**
 * A store renews a subscription without telling our server. So when the user's has run out there,
 * this hands it the store's latest receipt. Should that fail, "Restore purchases" remains.
 */
export function RenewalCheck(): null {
  const entitlement = useEntitlement().data;
  const endedAt = entitlement?.premium === false ? entitlement.expiresAt : null;
  const { mutate: renew } = useMutation({
    mutationFn: async () => {
      const purchase = await getAppServices().billing?.getEntitlement();
      if (purchase) await redeem(purchase);
    },
    retry: 2,
  });
  useEffect(() => {
    if (endedAt) renew();
  }, [endedAt, renew]);
  return null;
}
