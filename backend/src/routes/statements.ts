import { getStatement } from '@evenhouse/core/contracts/statements';
import { pageOfStatement } from '../services/statements';
import { route, type Route } from './route';

export const statementsRouter: Route[] = [
  route(getStatement, ({ app, houseId, params, query }) =>
    pageOfStatement(app.db, houseId, params.userId, query.cursor),
  ),
];
