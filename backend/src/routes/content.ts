import { getContentItem, listContent } from '@evenhouse/core/contracts/content';
import {
  createContentItem,
  deleteContentItem,
  getContentImage,
  listAllContent,
  removeContentImage,
  setContentImage,
  updateContentItem,
  withdrawContentItem,
} from '@evenhouse/core/contracts/contentAdmin';
import { OK } from '@evenhouse/core/contracts/fields';
import { AppError, found } from '../appError';
import {
  deleteItem,
  findAllItems,
  findItem,
  findShowingItem,
  findShowingItems,
  findVisibleImage,
  insertItem,
  setItemImage,
  updateItem,
  withdrawItem,
} from '../models/content';
import { reencodeImage } from '../services/images';
import { route, type Route } from './route';

export const contentRouter: Route[] = [
  route(listContent, ({ app, query }) => findShowingItems(app.db, app.clock.now(), query)),

  route(getContentItem, async ({ app, params }) =>
    found(await findShowingItem(app.db, app.clock.now(), params.id)),
  ),

  route(getContentImage, async ({ app, params, userId, res }) => {
    const wanted = { imageId: params.id, userId };
    const { image } = found(await findVisibleImage(app.db, app.clock.now(), wanted));
    res.setHeader('Cache-Control', 'private, max-age=86400');
    res.type(getContentImage.responseType).send(image);
  }),

  route(listAllContent, ({ app, query }) => findAllItems(app.db, query.cursor)),

  route(createContentItem, ({ app, body }) => insertItem(app.db, app.clock.now(), body)),

  route(updateContentItem, async ({ app, params, body }) => {
    const updated = await updateItem(app.db, params.id, body);
    if (updated) return updated;
    throw new AppError(409, 'stale_version', { current: found(await findItem(app.db, params.id)) });
  }),

  route(withdrawContentItem, async ({ app, params }) =>
    found(await withdrawItem(app.db, params.id)),
  ),

  route(deleteContentItem, async ({ app, params }) => {
    await deleteItem(app.db, params.id);
    return OK;
  }),

  route(setContentImage, async ({ app, params, body }) =>
    found(await setItemImage(app.db, params.id, await reencodeImage(body))),
  ),

  route(removeContentImage, async ({ app, params }) =>
    found(await setItemImage(app.db, params.id, null)),
  ),
];
