import { withAssignee } from '@evenhouse/core/chores/storedChore';
import { createAbsence, deleteAbsence, listAbsences } from '@evenhouse/core/contracts/absences';
import {
  catchUpChore,
  completeChore,
  createChore,
  deleteChore,
  handOverChore,
  listChores,
  listCompletions,
  undoCompletion,
  updateChore,
} from '@evenhouse/core/contracts/chores';
import { OK } from '@evenhouse/core/contracts/fields';
import { selectAbsences } from '../models/absences';
import { selectCompletions } from '../models/choreCompletions';
import { selectChores } from '../models/chores';
import { addAbsence, cancelAbsence } from '../services/absences';
import {
  addChore,
  catchUpTurn,
  editChore,
  finishTurn,
  handOverTurn,
  removeChore,
  reopenTurn,
} from '../services/chores';
import { todayOfHouse } from '../services/houseToday';
import { route, type Route } from './route';

export const choresRouter: Route[] = [
  route(listChores, async ({ app, houseId }) => {
    const chores = await selectChores(app.db, [houseId]);
    return { items: chores.map(withAssignee), nextCursor: null };
  }),

  route(createChore, ({ write, body }) => write((tx) => addChore(tx, body.clientId, body))),

  route(updateChore, ({ write, params, body }) =>
    write((tx) => editChore(tx, params.id, body.version, body)),
  ),

  route(deleteChore, async ({ write, params }) => {
    await write((tx) => removeChore(tx, params.id));
    return OK;
  }),

  route(listCompletions, ({ app, houseId, query }) => selectCompletions(app.db, houseId, query)),

  route(completeChore, ({ write, params, body }) =>
    write((tx) => finishTurn(tx, params.id, body.dueDate)),
  ),

  route(undoCompletion, ({ write, params }) =>
    write((tx) => reopenTurn(tx, params.id, params.completionId)),
  ),

  route(catchUpChore, ({ write, params, body }) =>
    write((tx) => catchUpTurn(tx, params.id, body.dueDate)),
  ),

  route(handOverChore, ({ write, params, body }) =>
    write((tx) => handOverTurn(tx, params.id, body.dueDate, body.toUserId)),
  ),

  route(listAbsences, async ({ app, houseId }) => {
    const items = await selectAbsences(app.db, houseId, await todayOfHouse(app, houseId));
    return { items, nextCursor: null };
  }),

  route(createAbsence, ({ write, body }) => write((tx) => addAbsence(tx, body))),

  route(deleteAbsence, async ({ write, params }) => {
    await write((tx) => cancelAbsence(tx, params.id));
    return OK;
  }),
];
