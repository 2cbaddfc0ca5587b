import {
  requestReset,
  resetPassword,
  signIn,
  signOut,
  signOutEverywhere,
  signUp,
  verifyCode,
} from '@evenhouse/core/contracts/auth';
import { OK } from '@evenhouse/core/contracts/fields';
import { deleteSession, deleteSessionsOf } from '../models/sessions';
import {
  finishReset,
  finishSignUp,
  signInWithPassword,
  startReset,
  startSignUp,
} from '../services/auth';
import { visitorOf } from '../services/visitor';
import { route, type Route } from './route';

export const authRouter: Route[] = [
  route(signUp, ({ app, req, body }) => startSignUp(app, visitorOf(req), body)),

  route(verifyCode, ({ app, body }) => finishSignUp(app, body)),

  route(signIn, ({ app, req, body }) => signInWithPassword(app, visitorOf(req), body)),

  route(requestReset, ({ app, req, body }) => startReset(app, visitorOf(req), body.email)),

  route(resetPassword, ({ app, body }) => finishReset(app, body, body.password)),

  route(signOut, async ({ app, sessionId }) => {
    await deleteSession(app.db, sessionId);
    app.realtime.sessionsEnded([sessionId]);
    return OK;
  }),

  route(signOutEverywhere, async ({ app, userId }) => {
    app.realtime.sessionsEnded(await deleteSessionsOf(app.db, userId));
    return OK;
  }),
];
