import { OK } from '@evenhouse/core/contracts/fields';
import {
  createSettlement,
  listSettlements,
  sendNudge,
  undoSettlement,
} from '@evenhouse/core/contracts/settlements';
import { pageOfSettlements } from '../models/settlements';
import { nudge } from '../services/nudges';
import { recordSettlement, takeBackSettlement } from '../services/settlements';
import { route, type Route } from './route';

export const settlementsRouter: Route[] = [
  route(listSettlements, ({ app, houseId, query }) =>
    pageOfSettlements(app.db, houseId, query.cursor),
  ),
  route(createSettlement, ({ write, body }) => write((tx) => recordSettlement(tx, body))),
  route(undoSettlement, async ({ write, params, query }) => {
    await write((tx) => takeBackSettlement(tx, params.id, query));
    return OK;
  }),
  route(sendNudge, async ({ write, body }) => {
    await write((tx) => nudge(tx, body.userId));
    return OK;
  }),
];
