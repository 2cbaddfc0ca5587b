import { startInbox } from '../../backend/test/support/inbox';
import { startDeployment } from '../support/deployment';
import { startReplyDropper } from './replyDropper';

export const FAULTS = [
  'kill a server',
  'cut the database',
  'drop replies',
  'stop the mail server',
] as const;
export type Fault = (typeof FAULTS)[number];

const SERVER_CONNECTIONS = `FROM pg_stat_activity
  WHERE datname = current_database() AND application_name LIKE $1`;

/** Two server processes on one database, each behind a proxy, and the ways to hurt them. */
export async function startCluster() {
  const site = await startDeployment({ DATABASE_POOL_SIZE: '4', PGAPPNAME: 'server 0' });
  const servers = [site.server, await site.startInstance({ PGAPPNAME: 'server 1' })];
  const proxies = await Promise.all(
    [0, 1].map((index) => startReplyDropper(() => servers[index]!.port)),
  );
  const inboxes = [site.inbox];
  let mailIsUp = true;

  /** Waits until a server is inside a transaction that has written, for as long as any may be. */
  async function midWrite(name: string, busy: () => boolean) {
    while (
      busy() &&
      !(await site.db.run(`SELECT ${SERVER_CONNECTIONS} AND backend_xid IS NOT NULL`, [name]))
    );
  }

  async function strike(fault: Fault, index: number, busy: () => boolean) {
    const name = `server ${index}`;
    switch (fault) {
      case 'kill a server':
        await midWrite(name, busy);
        // One that has an exit code had crashed before.
        if ((await servers[index]!.stop('SIGKILL')) !== null) throw new Error(`${name} crashed`);
        servers[index] = await site.startInstance({ PGAPPNAME: name });
        break;
      case 'cut the database':
        await midWrite('server %', busy);
        await site.db.run(`SELECT pg_terminate_backend(pid) ${SERVER_CONNECTIONS}`, ['server %']);
        break;
      case 'drop replies':
        for (const proxy of proxies) proxy.dropNext(5);
        break;
      case 'stop the mail server':
        mailIsUp = false;
        await inboxes.at(-1)!.close();
    }
  }

  async function heal() {
    for (const proxy of proxies) proxy.dropNext(0);
    if (!mailIsUp) inboxes.push(await startInbox(site.inbox.port));
    mailIsUp = true;
  }

  return {
    site,
    urls: proxies.map(({ url }) => url),
    strike,
    heal,
    mails: () => inboxes.flatMap(({ mails }) => mails),
    droppedReplies: () => proxies.reduce((sum, proxy) => sum + proxy.dropped(), 0),
    async close() {
      for (const proxy of proxies) proxy.close();
      await site.close();
      await inboxes.at(-1)!.close();
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
