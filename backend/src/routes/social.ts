import {
  authorizeSocial,
  finishSocial,
  listProviders,
  providerReplySchema,
  socialCallback,
  socialFormCallback,
} from '@evenhouse/core/contracts/socialSignIn';
import {
  finishSocialSignIn,
  relayProviderReply,
  startSocialSignIn,
} from '../services/socialSignIn';
import { visitorOf } from '../services/visitor';
import { route, type Route } from './route';

export const socialRouter: Route[] = [
  route(listProviders, ({ app }) => ({
    items: (app.providers.identityProviders ?? []).map(({ id, name }) => ({ id, name })),
    nextCursor: null,
  })),

  route(authorizeSocial, async ({ app, query, res }) => {
    res.redirect(303, await startSocialSignIn(app, query));
  }),

  route(socialCallback, async ({ app, query, res }) => {
    res.redirect(303, await relayProviderReply(app, query));
  }),

  route(socialFormCallback, async ({ app, body, res }) => {
    const form = Object.fromEntries(new URLSearchParams(body.toString()));
    res.redirect(303, await relayProviderReply(app, providerReplySchema.parse(form)));
  }),

  route(finishSocial, ({ app, req, body }) => finishSocialSignIn(app, visitorOf(req), body)),
];
