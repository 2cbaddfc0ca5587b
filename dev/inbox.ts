// Catches the server's mail, shows it on a web page and prints it.
import MailDev from 'maildev';
import { LOOPBACK, ports } from './addresses';

interface CaughtMail {
  to: { address: string }[];
  subject: string;
  text: string;
}

const inbox = MailDev({ ip: LOOPBACK, smtp: ports.smtp, web: ports.inbox, silent: true });
inbox.on('new', ({ to, subject, text }: CaughtMail) => {
  console.log(`To ${to.map(({ address }) => address).join(', ')}: ${subject}\n${text}`);
});
inbox.listen();
