// `npm run dev`: the API, the inbox and Expo, ended together.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { renderUnicodeCompact } from 'uqr';
import { EXPO_ENV, prepareForExpo } from '../scripts/expo';
import { fromRoot } from '../scripts/paths';
import { waitForHttp } from '../scripts/waitForHttp';
import { LOOPBACK, ports } from './addresses';
import { prepareDevDatabase } from './database';
import { HOUSEMATES, NEWCOMER, SAMPLE_PASSWORD } from './sample/logins';

const { values: options } = parseArgs({
  options: {
    wifi: { type: 'boolean', default: false },
    reset: { type: 'boolean', default: false },
  },
});

async function assertFree(port: number): Promise<void> {
  const probe = createServer().listen(port, LOOPBACK);
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} is taken. Choose other ports with: PORT=5100 npm run dev`);
  });
  await once(probe.close(), 'close');
}

/** `HOST` chooses, on a computer that is on several networks. */
function wifiAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((list) => list ?? []);
  const address =
    process.env.HOST ||
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) throw new Error('This computer is on no network.');
  return address;
}

function welcome(host: string): string {
  const logins = [...Object.values(HOUSEMATES), NEWCOMER];
  const expoGo = `exp://${host}:${ports.app}`;
  return `
Evenhouse is running. Ctrl-C ends it.

  App    http://${host}:${ports.app}
  API    http://${host}:${ports.api}/api
  Inbox  http://localhost:${ports.inbox}

Test logins, all with the password ${SAMPLE_PASSWORD}

${logins.map(({ email, about }) => `  ${email.padEnd(22)}${about}`).join('\n')}

${
  options.wifi
    ? `Anyone on this network can use them. Scan to open ${expoGo}\n${renderUnicodeCompact(expoGo)}`
    : 'For a phone on the same Wi-Fi: npm run dev -- --wifi'
}
`;
}

async function run(): Promise<void> {
  await Promise.all(Object.values(ports).map(assertFree));
  const databaseUrl = await prepareDevDatabase(options);
  const host = options.wifi ? wifiAddress() : 'localhost';
  const apiUrl = `http://${host}:${ports.api}`;
  prepareForExpo();

  const { result } = concurrently(
    [
      { name: 'mail', command: 'tsx inbox.ts' },
      {
        name: 'api',
        command: 'tsx watch --clear-screen=false server/index.ts',
        env: {
          DATABASE_URL: databaseUrl,
          HOST: options.wifi ? '0.0.0.0' : LOOPBACK,
          PUBLIC_URL: apiUrl,
        },
      },
      {
        name: 'app',
        command: `expo start --port ${ports.app} ${options.wifi ? '--lan' : '--localhost'}`,
        env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
      },
    ],
    { cwd: fromRoot('dev'), killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  await waitForHttp(`http://${LOOPBACK}:${ports.api}/health`);
  await waitForHttp(`http://${LOOPBACK}:${ports.app}/status`);
  console.log(welcome(host));
}

await run().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
