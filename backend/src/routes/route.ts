import type {
  BodyOf,
  Endpoint,
  PathParams,
  QueryOf,
  ResponseOf,
} from '@evenhouse/core/contracts/endpoint';
import type { Request, Response } from 'express';
import type { App } from '../app';
import type { SessionClaims } from '../services/sessions';
import type { HouseTx } from '../services/writeHouse';

interface HouseCall extends SessionClaims {
  houseId: string;
  /** `writeHouse` for this caller and this house. */
  write: <Result>(change: (tx: HouseTx) => Promise<Result>) => Promise<Result>;
}

interface CallerByAccess {
  public: unknown;
  user: SessionClaims;
  editor: SessionClaims;
  member: HouseCall;
  admin: HouseCall;
}

export type Call<E extends Endpoint> = CallerByAccess[E['access']] & {
  app: App;
  req: Request;
  res: Response;
  params: PathParams<E>;
  query: QueryOf<E>;
  body: E extends { rawBody: object } ? Buffer : BodyOf<E>;
};

type Answer<E extends Endpoint> = E extends { responseType: string } ? void : ResponseOf<E>;

export interface Route {
  endpoint: Endpoint;
  handle: (call: never) => unknown;
}

/** Pairs an endpoint with its handler, which runs once access is granted and the input is parsed. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Answer<E> | Promise<Answer<E>>,
): Route {
  return { endpoint, handle };
}
