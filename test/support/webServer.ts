import { serveWebApp } from '../../backend/src/middleware/webApp';
import { startTestServer, type TestServer } from '../../backend/test/support/server';
import { devProviders } from '../../dev/server/providers';
import { startOidcProvider } from '../../dev/services/oidcProvider';
import { fromRoot } from '../../scripts/paths';

/** Runs a test server with the dev entry's stand-ins and web app while `use` lasts. */
export async function withWebServer(use: (server: TestServer) => Promise<void>): Promise<void> {
  const identityProvider = await startOidcProvider(0, '127.0.0.1');
  const server = await startTestServer({
    providers: devProviders(identityProvider.settings),
    webApp: serveWebApp(fromRoot('dev/dist')),
  });
  try {
    await use(server);
  } finally {
    await Promise.all([server.close(), identityProvider.stop()]);
  }
}
