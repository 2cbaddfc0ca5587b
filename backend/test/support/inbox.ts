import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export async function startInbox(port = 0) {
  const mails: ReceivedMail[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo)
          mails.push({ to: address, subject, text });
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  // A sender that is killed mid-mail resets its connection, which is no fault of the inbox.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const { port: boundPort } = smtp.server.address() as AddressInfo;

  return {
    port: boundPort,
    url: `smtp://127.0.0.1:${boundPort}`,
    mails,
    /** Removes and answers with the oldest mail to this address, waiting for one if need be. */
    async take(address: string) {
      const signal = AbortSignal.timeout(15_000);
      for (;;) {
        const index = mails.findIndex((mail) => mail.to === address);
        if (index >= 0) return mails.splice(index, 1)[0] as ReceivedMail;
        await once(arrivals, 'mail', { signal });
      }
    },
    close: () => new Promise<void>((resolve) => smtp.close(() => resolve())),
  };
}
