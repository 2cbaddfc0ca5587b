import { useState } from 'react';
import { isRefusal } from '../../api/client';
import { redeem } from '../../api/premiumApi';
import { t } from '../../locales';
import type { BillingService, StorePurchase } from '../../services/billing';
import { toast } from '../ui/toast';

type Step = 'buy' | 'restore';

const WORDING = {
  buy: { nothing: 'premium.cancelled', failed: 'premium.failed' },
  restore: { nothing: 'premium.nothingToRestore', failed: 'premium.restoreFailed' },
} as const;

interface Problem {
  message: string;
  tone: 'neutral' | 'danger';
}

interface Purchase {
  buy: (packageId: string) => Promise<void>;
  restore: () => Promise<void>;
  busy: Step | null;
  problem: Problem | null;
}

export function usePurchase(billing: BillingService, onUnlocked?: () => void): Purchase {
  const [busy, setBusy] = useState<Step | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);

  const run = async (step: Step, askStore: () => Promise<StorePurchase | null>): Promise<void> => {
    setBusy(step);
    setProblem(null);
    let purchase: StorePurchase | null = null;
    try {
      purchase = await askStore();
      if (!purchase) return setProblem({ message: t(WORDING[step].nothing), tone: 'neutral' });
      await redeem(purchase);
      toast({ message: t('premium.welcome') });
      onUnlocked?.();
    } catch (error) {
      // Someone who has paid must not be told to try buying again.
      const otherwise = t(purchase ? 'premium.unconfirmed' : WORDING[step].failed);
      setProblem({ message: isRefusal(error) ? error.message : otherwise, tone: 'danger' });
    } finally {
      setBusy(null);
    }
  };

  return {
    buy: (packageId) => run('buy', () => billing.purchase(packageId)),
    restore: () => run('restore', () => billing.restore()),
    busy,
    problem,
  };
}
