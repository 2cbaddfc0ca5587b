import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { serveWebApp } from '../backend/src/middleware/webApp';
import { startTestServer, type TestServer } from '../backend/test/support/server';
import { compressFiles } from '../scripts/buildWebApp';

const SCRIPT = `index-${'0f'.repeat(16)}.js`;
let server: TestServer;

beforeAll(async () => {
  const dir = await mkdtemp(join(tmpdir(), 'evenhouse-'));
  await writeFile(join(dir, 'index.html'), 'the page');
  await writeFile(join(dir, SCRIPT), 'the script');
  await compressFiles(dir);
  server = await startTestServer({ webApp: serveWebApp(dir) });
  return () => Promise.all([server.close(), rm(dir, { recursive: true })]);
});

test.each(['br', 'gzip'])('a script comes as %s and may be kept for good', async (encoding) => {
  const response = await fetch(`${server.url}/${SCRIPT}`, {
    headers: { 'accept-encoding': encoding },
  });
  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(response.headers.get('cache-control')).toContain('immutable');
  expect(await response.text()).toBe('the script');
});

test.each(['/', '/join/ABC234?from=mail.example'])(
  '%s gets the page, to be checked each time',
  async (path) => {
    const response = await fetch(server.url + path);
    expect(response.headers.get('cache-control')).toBe('no-cache');
    expect(await response.text()).toBe('the page');
  },
);

test.each([
  ['/gone.js', 404],
  ['/api/gone', 404],
  ['/%E0%A4%A', 400],
])('%s answers %i', async (path, status) => {
  expect((await fetch(server.url + path)).status).toBe(status);
});
