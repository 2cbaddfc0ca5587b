import * as z from '@evenhouse/core/zod';
import { challengeSchema, sessionSchema } from './auth';
import { defineEndpoint } from './endpoint';
import { idField, pageOf, textField } from './fields';

/** Where in the app a provider's answer arrives, below its scheme or its web address. */
export const SOCIAL_RETURN_PATH = 'signed-in';

export const providerSchema = z.object({ id: z.string(), name: z.string() });
export type Provider = z.infer<typeof providerSchema>;

export const listProviders = defineEndpoint({
  method: 'get',
  path: '/auth/providers',
  summary: 'List the OpenID Connect providers that this server is set up for',
  access: 'public',
  resource: 'auth',
  response: pageOf(providerSchema),
});

/** The app speaks OAuth to the server, hence these names. `client_id` is the provider's id. */
export const authorizeSocial = defineEndpoint({
  method: 'get',
  path: '/auth/social/authorize',
  summary: 'Send the browser on to a provider’s sign-in page',
  access: 'public',
  resource: 'auth',
  query: z.object({
    client_id: textField(1, 30),
    redirect_uri: textField(1, 300),
    state: textField(1, 200),
    code_challenge: z.string().regex(/^[\w-]{43}$/),
  }),
  response: z.unknown(),
  responseType: 'text/html',
});

export const providerReplySchema = z.object({
  state: idField,
  code: textField(1, 2000).optional(),
  /** Apple sends the person's name here as JSON, once, and never in the token. */
  user: z.string().max(2000).optional(),
});
export type ProviderReply = z.infer<typeof providerReplySchema>;

const callback = {
  path: '/auth/social/callback',
  access: 'public',
  resource: 'auth',
  response: z.unknown(),
  responseType: 'text/html',
} as const;

export const socialCallback = defineEndpoint({
  ...callback,
  method: 'get',
  summary: 'Relay a provider’s redirect back to the app',
  query: providerReplySchema,
});

export const socialFormCallback = defineEndpoint({
  ...callback,
  method: 'post',
  summary: 'Relay a provider’s form post back to the app',
  rawBody: { contentTypes: ['application/x-www-form-urlencoded'], maxBytes: 16 * 1024 },
});

export const finishSocial = defineEndpoint({
  method: 'post',
  path: '/auth/social',
  summary: 'Exchange a provider’s code for a session, or for a challenge if proof is needed',
  access: 'public',
  resource: 'auth',
  body: z.object({
    attemptId: idField,
    code: textField(1, 2000),
    codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
  }),
  response: z.union([sessionSchema, challengeSchema.extend({ email: z.string() })]),
});
