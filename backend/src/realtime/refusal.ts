import type { SocketError } from '@evenhouse/core/contracts/socket';
import { LANGUAGES } from '@evenhouse/core/locales/languages';
import type { Logger } from 'pino';
import * as z from 'zod';
import { describeError } from '../middleware/errorHandler';
import { translator } from '../services/translate';
import type { UserSocket } from './rooms';

const languageSchema = z.enum(LANGUAGES).catch('en');

/** Any failure as the socket reports it, in the language of its handshake. */
export function socketError(socket: UserSocket, error: unknown, log: Logger): SocketError {
  const t = translator(languageSchema.parse(socket.handshake.auth.language));
  const { status, body } = describeError(error, t, log);
  return { status, ...body };
}
