// The server's development entry. dev/run.ts starts it and sets the addresses.
import { systemClock } from '@evenhouse/backend/config/clock';
import { parseSettings } from '@evenhouse/backend/config/settings';
import { startServer } from '@evenhouse/backend/server';
import { LOOPBACK, ports } from '../addresses';
import { addSampleOnce } from '../sample/index';
import { startOidcProvider } from '../services/oidcProvider';
import { devProviders } from './providers';

const settings = parseSettings({
  JWT_SECRET: 'for development only: this is no secret',
  MAIL_FROM: 'Evenhouse <hello@evenhouse.test>',
  LOG_LEVEL: 'warn',
  ...process.env,
  PORT: String(ports.api),
  SMTP_URL: `smtp://${LOOPBACK}:${ports.smtp}?ignoreTLS=true`,
});
const { hostname } = new URL(settings.PUBLIC_URL);
const expo = `${hostname}:${ports.app}`;

await addSampleOnce(settings.DATABASE_URL);
const identityProvider = await startOidcProvider(ports.signIn, hostname);
await startServer({
  settings,
  clock: systemClock,
  providers: devProviders({
    ...identityProvider.settings,
    returnUrls: [`http://${expo}/signed-in`, `exp://${expo}/--/signed-in`],
  }),
  // Expo serves the app, so links in mail go on to it.
  webApp: (req, res) => res.redirect(`http://${expo}${req.originalUrl}`),
});
