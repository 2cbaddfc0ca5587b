import { getBalances } from '@evenhouse/core/contracts/balances';
import { readBalances } from '../services/balances';
import { route, type Route } from './route';

export const balancesRouter: Route[] = [
  route(getBalances, ({ app, houseId, userId }) => readBalances(app.db, houseId, userId)),
];
