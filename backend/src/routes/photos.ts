import { getPhoto, removeAvatar, setAvatar, uploadPhoto } from '@evenhouse/core/contracts/photos';
import { found } from '../appError';
import { findVisiblePhoto } from '../models/photos';
import { addHousePhoto, changeAvatar } from '../services/photos';
import { route, type Route } from './route';

export const photosRouter: Route[] = [
  route(uploadPhoto, async ({ app, houseId, userId, body }) => ({
    photoUrl: await addHousePhoto(app, { houseId, userId }, body),
  })),

  route(getPhoto, async ({ app, params, query, userId, res }) => {
    const { bytes } = found(await findVisiblePhoto(app.db, params.id, userId, query.size));
    // A photo never changes, but a cached copy is only for the session that fetched it.
    res.setHeader('Cache-Control', 'private, max-age=31536000, immutable').vary('Authorization');
    res.type(getPhoto.responseType).send(bytes);
  }),

  route(setAvatar, ({ app, userId, body }) => changeAvatar(app, userId, body)),

  route(removeAvatar, ({ app, userId }) => changeAvatar(app, userId, null)),
];
