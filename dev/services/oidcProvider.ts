import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { IdentityProvider } from '@evenhouse/backend/config/identityProviders';
import {
  OAuth2Issuer,
  OAuth2Service,
  type MutableRedirectUri,
  type MutableToken,
  type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';

export interface LocalProvider {
  settings: IdentityProvider;
  /** Tests listen here to spoil a token before it is signed or sent. */
  service: OAuth2Service;
  stop(): Promise<void>;
}

// The form posts to its own address, so the authorization request travels in the query.
const SIGN_IN_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Local ID</title>
<style>
  body { font: 16px system-ui; max-width: 22rem; margin: 3rem auto; padding: 0 1rem }
  label, button { display: block; margin: 1rem 0 }
  input:not([type=checkbox]), button { box-sizing: border-box; width: 100%; padding: .75rem; font: inherit }
</style>
<h1>Local ID</h1>
<p>An OpenID Connect provider for development. It vouches for whoever you type.</p>
<form method="post">
  <label>Name <input name="name" value="Sam Rivera"></label>
  <label>E-mail <input name="email" type="email" value="sam@example.test" required></label>
  <label><input name="verified" type="checkbox" checked> The address is verified</label>
  <button>Continue</button>
</form>`;

/** Starts an OpenID Connect provider on this computer, with real keys, PKCE and nonces. */
export async function startOidcProvider(port: number, host: string): Promise<LocalProvider> {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  const addressOf = (req: IncomingMessage): URL => new URL(req.url ?? '/', issuer.url);

  const claimsByCode = new Map<string | null | undefined, object>();
  service.on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri, req: IncomingMessage) => {
    const { email, name, verified } = Object.fromEntries(addressOf(req).searchParams);
    const claims = { sub: email, email, name, email_verified: verified === 'on' };
    claimsByCode.set(url.searchParams.get('code'), claims);
  });
  service.on('beforeTokenSigning', (token: MutableToken, req: TokenRequestIncomingMessage) => {
    Object.assign(token.payload, claimsByCode.get(req.body.code));
  });

  const server = createServer(async (req, res) => {
    const { pathname, searchParams, href } = addressOf(req);
    if (pathname !== '/authorize' || searchParams.has('email')) service.requestHandler(req, res);
    else if (req.method === 'GET') res.setHeader('Content-Type', 'text/html').end(SIGN_IN_PAGE);
    else res.writeHead(303, { Location: `${href}&${await text(req)}` }).end();
  }).listen(port, host);
  await once(server, 'listening');
  issuer.url = `http://${host}:${(server.address() as AddressInfo).port}`;

  return {
    settings: { id: 'local', name: 'Local ID', issuer: issuer.url, clientId: 'evenhouse' },
    service,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
