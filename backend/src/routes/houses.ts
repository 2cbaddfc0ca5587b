import { OK } from '@evenhouse/core/contracts/fields';
import {
  createHouse,
  deleteHouse,
  getHouse,
  joinHouse,
  listHouses,
  listTimeZones,
  updateHouse,
} from '@evenhouse/core/contracts/houses';
import { namesHouse } from '@evenhouse/core/houses/membership';
import { rawTimeZones } from '@vvo/tzdb';
import { AppError, found } from '../appError';
import { findHouse, housesOf } from '../models/houses';
import { closeHouse, editHouse, startHouse } from '../services/houses';
import { joinWithCode } from '../services/joining';
import { visitorOf } from '../services/visitor';
import { route, type Route } from './route';

export const housesRouter: Route[] = [
  route(listHouses, async ({ app, userId }) => ({
    items: await housesOf(app.db, userId),
    nextCursor: null,
  })),

  route(createHouse, ({ app, userId, body }) => startHouse(app, userId, body)),

  route(joinHouse, ({ app, req, userId, body }) =>
    joinWithCode(app, { ...visitorOf(req), userId }, body.code),
  ),

  route(getHouse, async ({ app, houseId }) => found(await findHouse(app.db, houseId))),

  route(updateHouse, ({ write, body }) => write((tx) => editHouse(tx, body))),

  route(deleteHouse, ({ write, body }) =>
    write(async (tx) => {
      if (!namesHouse(body.name, tx.house))
        throw new AppError(400, 'house_name_mismatch').onField('name');
      await closeHouse(tx);
      return OK;
    }),
  ),

  route(listTimeZones, () => ({
    items: rawTimeZones
      .map(({ name, countryName, mainCities }) => ({
        name,
        places: `${countryName}: ${mainCities.join(', ')}`,
      }))
      .sort((a, b) => (a.name < b.name ? -1 : 1)),
    nextCursor: null,
  })),
];
