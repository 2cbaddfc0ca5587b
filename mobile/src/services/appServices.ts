import type { BillingService } from './billing';
import type { PushService } from './push';

/** Vendors that an entry point may hand to `createApp`. */
export interface AppServices {
  push?: PushService;
  billing?: BillingService;
}

let services: AppServices = {};

export function setAppServices(given: AppServices): void {
  services = given;
}

export function getAppServices(): AppServices {
  return services;
}
