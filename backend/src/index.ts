import { fileURLToPath } from 'node:url';
import { systemClock } from './config/clock';
import { loadSettings } from './config/settings';
import { serveWebApp } from './middleware/webApp';
import { startServer } from './server';

const settings = loadSettings();
const server = await startServer({
  settings,
  clock: systemClock,
  // docs/providers.md shows how to hand in push, SMS and a receipt check here.
  providers: { identityProviders: settings.OIDC_PROVIDERS },
  webApp: serveWebApp(fileURLToPath(new URL('../../mobile/dist', import.meta.url))),
});
const { log } = server.app;
log.info({ host: settings.HOST, port: server.port }, 'Evenhouse is listening');

const signal = await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
log.info({ signal }, 'Evenhouse is stopping');
await server.close();
