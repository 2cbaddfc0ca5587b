import nodemailer from 'nodemailer';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so nothing that a user typed can become markup. */
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 10_000;

export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  // Given an address, nodemailer reads its options from that address alone.
  const url = new URL(settings.SMTP_URL);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(TIMEOUT_MS));
  }
  const transport = nodemailer.createTransport(url.href);
  return {
    async send(mail): Promise<void> {
      await transport.sendMail({ from: settings.MAIL_FROM, ...mail });
    },
  };
}
