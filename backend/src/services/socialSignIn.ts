import { createHash } from 'node:crypto';
import type { BodyOf, QueryOf, ResponseOf } from '@evenhouse/core/contracts/endpoint';
import {
  SOCIAL_RETURN_PATH,
  type authorizeSocial,
  type finishSocial,
  type ProviderReply,
} from '@evenhouse/core/contracts/socialSignIn';
import { MAX_NAME_LENGTH } from '@evenhouse/core/contracts/user';
import { addMinutes } from 'date-fns/addMinutes';
import type { App } from '../app';
import { AppError } from '../appError';
import type { IdentityProvider } from '../config/identityProviders';
import { findIdentityOwner } from '../models/identities';
import { insertAttempt, nameAttempt, takeAttempt } from '../models/socialAttempts';
import { findCredentialsByEmail } from '../models/users';
import { createAccount } from './auth';
import { mailCode } from './mailedCodes';
import { authorizationUrl, exchangeCode } from './openIdConnect';
import { signInAs } from './sessions';
import type { Visitor } from './visitor';

const ATTEMPT_MINUTES = 15;
const APP_SCHEME = 'evenhouse';

function providerWithId(app: App, id: string): IdentityProvider {
  const provider = app.providers.identityProviders?.find((candidate) => candidate.id === id);
  if (!provider) throw new AppError(400, 'social_refused');
  return provider;
}

/** A provider's name for someone may be longer than ours, or hold what cannot be stored. */
function fitName(name = ''): string {
  return name
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\p{Cc}\p{Cs}]/gu, '')
    .trim();
}

function nameFromApple(json = ''): string | undefined {
  try {
    const { name } = JSON.parse(json) as { name: { firstName?: string; lastName?: string } };
    return fitName([name.firstName, name.lastName].join(' '));
  } catch {
    return undefined;
  }
}

/**
 * Answers with where to send the browser. The server sits between app and provider because Apple
 * posts its reply to an HTTPS address, and Google will not redirect to an Android app's scheme.
 */
export async function startSocialSignIn(
  app: App,
  request: QueryOf<typeof authorizeSocial>,
): Promise<string> {
  const provider = providerWithId(app, request.client_id);
  const ourApps = [
    `${APP_SCHEME}://${SOCIAL_RETURN_PATH}`,
    `${app.settings.PUBLIC_URL}/${SOCIAL_RETURN_PATH}`,
    ...(provider.returnUrls ?? []),
  ];
  if (!ourApps.includes(request.redirect_uri)) {
    throw new AppError(400, 'social_refused').onField('redirect_uri');
  }
  const returnUrl = `${request.redirect_uri}?${new URLSearchParams({ state: request.state })}`;
  const attempt = await insertAttempt(
    app.db,
    { providerId: provider.id, codeChallenge: request.code_challenge, returnUrl },
    addMinutes(app.clock.now(), ATTEMPT_MINUTES),
  );
  return authorizationUrl(app, provider, attempt).catch(
    () => `${returnUrl}&error=temporarily_unavailable`,
  );
}

/** Answers with the app's address. The code in it is useless without the app's PKCE verifier. */
export async function relayProviderReply(
  app: App,
  { state, code, user }: ProviderReply,
): Promise<string> {
  const attempt = await nameAttempt(app.db, state, nameFromApple(user));
  if (!attempt) throw new AppError(400, 'social_refused');
  const outcome = code ? new URLSearchParams({ code, attempt: attempt.id }) : 'error=access_denied';
  return `${attempt.returnUrl}&${outcome}`;
}

export async function finishSocialSignIn(
  app: App,
  visitor: Visitor,
  { attemptId, code, codeVerifier }: BodyOf<typeof finishSocial>,
): Promise<ResponseOf<typeof finishSocial>> {
  // PKCE is checked here as well, since a provider is free to ignore it.
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const attempt = await takeAttempt(app.db, attemptId, codeChallenge, app.clock.now());
  if (!attempt) throw new AppError(400, 'social_refused');
  const provider = providerWithId(app, attempt.providerId);
  const claims = await exchangeCode(app, provider, { code, codeVerifier, nonce: attempt.nonce });

  const identity = { issuer: provider.issuer, subject: claims.sub };
  const owner = await findIdentityOwner(app.db, identity);
  if (owner) return signInAs(app, owner.id);

  const { email } = claims;
  if (!email) throw new AppError(400, 'social_without_email', { provider: provider.name });
  const displayName = fitName(claims.name) || attempt.displayName || fitName(email.split('@')[0]);
  const newcomer = { displayName, language: visitor.language, identity };
  if (claims.email_verified && !(await findCredentialsByEmail(app.db, email))) {
    return app.db.transaction((db) => createAccount(app, db, email, newcomer));
  }
  // A provider's word is not enough to enter an account that was made without it.
  const challenge = await mailCode(app, visitor, {
    purpose: 'social',
    email,
    newcomer,
    providerName: provider.name,
  });
  return { ...challenge, email };
}
