import { config as loadEnvFile } from 'dotenv';
import { systemClock } from './config/clock';
import { parseSettings } from './config/settings';
import { startServer } from './server';

loadEnvFile({ quiet: true });
const server = await startServer({ settings: parseSettings(process.env), clock: systemClock, providers: {} });
server.app.log.info({ port: server.port }, 'Evenhouse is listening');
