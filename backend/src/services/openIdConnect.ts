import { emailField, textField } from '@evenhouse/core/contracts/fields';
import { socialCallback } from '@evenhouse/core/contracts/socialSignIn';
import jwt from 'jsonwebtoken';
import jwksClient from 'jwks-rsa';
import * as z from 'zod';
import type { App } from '../app';
import { AppError } from '../appError';
import type { IdentityProvider } from '../config/identityProviders';
import type { SocialAttempt } from '../models/socialAttempts';

const TIMEOUT_MS = 8000;
const CLOCK_TOLERANCE_SECONDS = 60;

const discoverySchema = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  jwks_uri: z.url(),
});
type Discovery = z.infer<typeof discoverySchema> & { keys: jwksClient.JwksClient };

const claimsSchema = z.object({
  sub: textField(1, 255),
  // jsonwebtoken checks an expiry only if there is one.
  exp: z.number(),
  email: emailField.optional().catch(undefined),
  // Apple sends it as a string.
  email_verified: z
    .unknown()
    .optional()
    .transform((value) => value === true || value === 'true'),
  name: z.string().optional().catch(undefined),
});
export type IdentityClaims = z.infer<typeof claimsSchema>;

interface Grant {
  code: string;
  codeVerifier: string;
  nonce: string;
}

async function askProvider(
  app: App,
  provider: IdentityProvider,
  url: string,
  init?: RequestInit,
): Promise<unknown> {
  try {
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (response.status >= 500) throw new Error(`status ${response.status}`);
    return await response.json();
  } catch (error) {
    app.log.warn({ provider: provider.id, reason: String(error) }, 'sign-in provider unreachable');
    throw new AppError(503, 'social_unavailable', { provider: provider.name });
  }
}

const discoveries = new WeakMap<IdentityProvider, Discovery>();

async function discover(app: App, provider: IdentityProvider): Promise<Discovery> {
  const known = discoveries.get(provider);
  if (known) return known;
  const url = `${provider.issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const document = discoverySchema.parse(await askProvider(app, provider, url));
  const discovery = {
    ...document,
    keys: jwksClient({ jwksUri: document.jwks_uri, timeout: TIMEOUT_MS }),
  };
  discoveries.set(provider, discovery);
  return discovery;
}

function callbackUrl(app: App): string {
  return `${app.settings.PUBLIC_URL}/api${socialCallback.path}`;
}

function clientSecret(
  app: App,
  { clientSecret, signingKey, clientId, issuer }: IdentityProvider,
): string | undefined {
  if (!signingKey) return clientSecret;
  return jwt.sign({ iat: Math.floor(app.clock.now().getTime() / 1000) }, signingKey.privateKey, {
    algorithm: 'ES256',
    keyid: signingKey.keyId,
    issuer: signingKey.teamId,
    subject: clientId,
    audience: issuer,
    expiresIn: '5m',
  });
}

export async function authorizationUrl(
  app: App,
  provider: IdentityProvider,
  attempt: SocialAttempt,
): Promise<string> {
  const url = new URL((await discover(app, provider)).authorization_endpoint);
  const request = {
    response_type: 'code',
    response_mode: provider.responseMode ?? 'query',
    client_id: provider.clientId,
    redirect_uri: callbackUrl(app),
    scope: provider.scope ?? 'openid email profile',
    state: attempt.id,
    nonce: attempt.nonce,
    code_challenge: attempt.codeChallenge,
    code_challenge_method: 'S256',
  };
  for (const [name, value] of Object.entries(request)) url.searchParams.set(name, value);
  // Apple reads a space between scopes only as %20.
  url.search = url.search.replaceAll('+', '%20');
  return url.href;
}

/** Trades a code for an ID token, and checks its signature, issuer, audience, expiry and nonce. */
export async function exchangeCode(
  app: App,
  provider: IdentityProvider,
  grant: Grant,
): Promise<IdentityClaims> {
  const { token_endpoint: tokenUrl, keys } = await discover(app, provider);
  const secret = clientSecret(app, provider);
  const body = new URLSearchParams({
    grant_type: 'authorization_code',
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: callbackUrl(app),
    client_id: provider.clientId,
    ...(secret && { client_secret: secret }),
  });
  const reply = await askProvider(app, provider, tokenUrl, { method: 'POST', body });
  try {
    const { id_token: token, error } = reply as { id_token?: string; error?: string };
    if (!token) throw new Error(error ?? 'no ID token');
    const key = await keys.getSigningKey(jwt.decode(token, { complete: true })?.header.kid);
    const claims = jwt.verify(token, key.getPublicKey(), {
      algorithms: ['RS256', 'ES256'],
      issuer: provider.issuer,
      audience: provider.clientId,
      nonce: grant.nonce,
      clockTimestamp: app.clock.now().getTime() / 1000,
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return claimsSchema.parse(claims);
  } catch (error) {
    app.log.warn({ provider: provider.id, reason: String(error) }, 'social sign-in refused');
    throw new AppError(400, 'social_refused');
  }
}
