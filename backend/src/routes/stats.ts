import { getStats } from '@evenhouse/core/contracts/stats';
import { requirePremium } from '../services/premium';
import { houseStats } from '../services/stats';
import { route, type Route } from './route';

export const statsRouter: Route[] = [
  route(getStats, async ({ app, houseId, userId, query }) => {
    await requirePremium(app.db, userId, app.clock.now());
    return houseStats(app.db, houseId, query);
  }),
];
