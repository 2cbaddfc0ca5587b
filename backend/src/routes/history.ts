import { listHistory } from '@evenhouse/core/contracts/history';
import { pageOfHistory } from '../models/history';
import { route, type Route } from './route';

export const historyRouter: Route[] = [
  route(listHistory, ({ app, houseId, query }) => pageOfHistory(app.db, houseId, query)),
];
