import {
  getOwnPaymentDetails,
  listPaymentDetails,
  saveOwnPaymentDetails,
} from '@evenhouse/core/contracts/paymentDetails';
import {
  paymentDetailsInHouse,
  paymentDetailsOf,
  storePaymentDetails,
} from '../models/paymentDetails';
import { route, type Route } from './route';

export const paymentDetailsRouter: Route[] = [
  route(getOwnPaymentDetails, ({ app, userId }) => paymentDetailsOf(app.db, userId)),
  route(saveOwnPaymentDetails, async ({ app, userId, body }) => {
    app.realtime.userChanged(await storePaymentDetails(app.db, userId, body), ['paymentDetails']);
    return body;
  }),
  route(listPaymentDetails, async ({ app, houseId }) => ({
    items: await paymentDetailsInHouse(app.db, houseId),
    nextCursor: null,
  })),
];
