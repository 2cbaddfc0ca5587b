import { expect, onTestFinished, test } from 'vitest';
import { allTasks } from '../src/jobs/tasks/index';
import { startTestServer } from './support/server';

test('the scheduled jobs prune expired sessions, codes and limits, and keep live ones', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  async function visit() {
    const { email } = await server.newUser();
    const body = { email: `new.${email}`, password: 'a long test password', displayName: 'Ben' };
    await server.send({ method: 'post', path: '/auth/sign-up' }, { body });
  }
  const counts = () =>
    server.app.db.one(`SELECT (SELECT count(*) FROM sessions) AS sessions,
      (SELECT count(*) FROM challenges) AS codes, (SELECT count(*) FROM rate_limits) AS limits`);

  await visit();
  const ofOneVisit = await counts();
  expect(ofOneVisit).toMatchObject({ sessions: 1, codes: 1 });
  server.clock.advance({ days: 100 });
  await visit();
  for (const task of allTasks.filter(({ cron }) => cron)) await task.run(server.app, {});

  expect(await counts()).toEqual(ofOneVisit);
});
