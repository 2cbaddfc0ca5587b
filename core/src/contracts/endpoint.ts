import type * as z from 'zod';

/** What a write can change. The app caches by it and refetches what an event names. */
export type Resource =
  | 'auth'
  | 'me'
  | 'houses'
  | 'house'
  | 'members'
  | 'invites'
  | 'timeZones'
  | 'expenses'
  | 'balances'
  | 'settlements'
  | 'history'
  | 'stats'
  | 'imports'
  | 'paymentDetails'
  | 'todos'
  | 'messages'
  | 'notifications'
  | 'chores'
  | 'absences'
  | 'bills'
  | 'reminders'
  | 'photos'
  | 'entitlement'
  | 'content';

/** `member` and `admin` need a `:houseId` in the path; `editor` is the content back office. */
export type Access = 'public' | 'user' | 'member' | 'admin' | 'editor';

/** One API call. The server's routes, the app's client and the OpenAPI document all read it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Below `/api`. A parameter named `id` or `…Id` is a UUID; anything else there answers 404. */
  path: string;
  summary: string;
  access: Access;
  resource: Resource;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** In place of `body`, for a file or a form post: the handler gets the bytes. */
  rawBody?: { contentTypes: readonly string[]; maxBytes: number };
  response: z.ZodType;
  /** The media type of an answer that is not JSON; the handler then writes the reply itself. */
  responseType?: string;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type PathParams<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type QueryInput<E extends Endpoint> = E extends { query: z.ZodType }
  ? z.input<E['query']>
  : undefined;
export type QueryOf<E extends Endpoint> = E extends { query: z.ZodType }
  ? z.output<E['query']>
  : undefined;
export type BodyInput<E extends Endpoint> = E extends { body: z.ZodType }
  ? z.input<E['body']>
  : undefined;
export type BodyOf<E extends Endpoint> = E extends { body: z.ZodType }
  ? z.output<E['body']>
  : undefined;
export type ResponseOf<E extends Endpoint> = z.output<E['response']>;

export function fillPath(path: string, params: Record<string, string | undefined> = {}): string {
  return path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (value === undefined) throw new Error(`${path} needs ${name}`);
    return encodeURIComponent(value);
  });
}
