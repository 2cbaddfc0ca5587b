import { getEntitlement, redeemReceipt } from '@evenhouse/core/contracts/premium';
import { findEntitlement } from '../models/entitlements';
import { redeem } from '../services/premium';
import { route, type Route } from './route';

export const premiumRouter: Route[] = [
  route(getEntitlement, ({ app, userId }) => findEntitlement(app.db, userId, app.clock.now())),
  route(redeemReceipt, ({ app, userId, body }) => redeem(app, userId, body.receipt)),
];
