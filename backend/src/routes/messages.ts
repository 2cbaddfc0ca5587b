import { deleteMessage, listMessages } from '@evenhouse/core/contracts/messages';
import * as z from 'zod';
import { selectMessages } from '../models/messages';
import { readCursor, toPage } from '../models/paging';
import { removeMessage } from '../services/messages';
import { route, type Route } from './route';

export const messagesRouter: Route[] = [
  route(listMessages, async ({ app, houseId, query }) => {
    const before = readCursor(query.cursor, z.int32()) ?? query.before;
    const rows = await selectMessages(app.db, houseId, before);
    return toPage(rows, ({ seq }) => seq);
  }),

  route(deleteMessage, ({ write, params }) => write((tx) => removeMessage(tx, params.id))),
];
