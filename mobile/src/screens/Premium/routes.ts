import type { Routes } from '../../navigation/routeTypes';

export type PremiumParams = {
  Paywall: undefined;
  Stats: undefined;
};

export const premiumRoutes: Routes<PremiumParams> = {
  Paywall: {
    path: 'premium',
    needs: 'user',
    modal: true,
    load: async () => (await import('./PaywallScreen')).PaywallScreen,
  },
  Stats: {
    path: 'stats',
    needs: 'house',
    load: async () => (await import('./StatsScreen')).StatsScreen,
  },
};
