import type { Route } from './route';

export const paymentDetailsRouter: Route[] = [];
