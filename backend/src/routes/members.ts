import { listMembers } from '@evenhouse/core/contracts/members';
import { membersOf } from '../models/houses';
import { route, type Route } from './route';

export const membersRouter: Route[] = [
  route(listMembers, async ({ app, houseId }) => ({
    items: await membersOf(app.db, houseId),
    nextCursor: null,
  })),
];
