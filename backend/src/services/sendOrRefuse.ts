import type { App } from '../app';
import { AppError } from '../appError';

/** For a mail or SMS that someone is waiting on, who must learn at once if it did not go. */
export async function sendOrRefuse(
  app: App,
  refusal: 'mail_unavailable' | 'sms_unavailable',
  send: () => Promise<void>,
): Promise<void> {
  try {
    await send();
  } catch (error) {
    // Not the error's message, which can quote the recipient.
    app.log.error({ code: (error as NodeJS.ErrnoException).code }, refusal);
    throw new AppError(503, refusal);
  }
}
