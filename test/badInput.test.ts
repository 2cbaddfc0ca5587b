// Spoils a good request to every route, one field at a time and at random. None may give a 500.
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { allRoutes } from '../backend/src/routes/index';
import type { CallInput } from '../backend/test/support/client';
import { startTestServer, type TestServer } from '../backend/test/support/server';
import { addSample } from '../dev/sample/index';
import type { Sample } from '../dev/sample/sample';
import { exampleCall, routeName } from './support/exampleCall';
import { rollingBack } from './support/rolledBack';

const SEED = Number(process.env.SEED ?? 1);

const asCursor = (position: unknown) => Buffer.from(JSON.stringify(position)).toString('base64url');

const ANY_FIELD: unknown[] = [undefined, null, true, [], [null], {}, { toString: 1 }, '', 1, 'x'];
const NUMBERS = [0, -1, 0.5, 2 ** 15, 2 ** 31, 1e12, 2 ** 53 - 1, 1e308];
const TEXTS = [
  ...[
    ' ',
    '\0',
    '\ud800',
    '\'"\\%_',
    '%{name}',
    '$&',
    '__proto__',
    'İß🏠'.repeat(9),
    'x'.repeat(5000),
  ],
  ...[
    '0000-01-01',
    '1970-01-01',
    '2027-02-30',
    '2199-12-31',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
  ],
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
];
const CURSORS = [
  2 ** 53 - 1,
  -1,
  '\0',
  [],
  [2 ** 53 - 1],
  ['x', 'y'],
  ['2027-01-01', 2 ** 53 - 1],
  ['0000-01-01T00:00:00Z', 1],
].map(asCursor);

/** Copies of `value` with one part replaced, for each part and each awkward value that suits it. */
function* spoiled(value: unknown, field = ''): Generator<unknown> {
  yield* ANY_FIELD;
  if (field === 'cursor') yield* CURSORS;
  if (typeof value === 'number') yield* NUMBERS;
  else if (typeof value === 'string' || value === null) yield* TEXTS;
  else if (Array.isArray(value)) {
    yield [...value, ...value];
    for (const first of spoiled(value[0])) yield [first, ...value.slice(1)];
  } else if (typeof value === 'object') {
    for (const [name, inner] of Object.entries(value)) {
      for (const replacement of spoiled(inner, name)) yield { ...value, [name]: replacement };
    }
  }
}

const generated = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.sample(arbitrary, { seed: SEED, numRuns: 8 });

function* variations({ params = {}, query, body }: CallInput): Generator<CallInput> {
  yield {};
  yield { headers: { 'accept-language': ';;q=,*,__proto__' } };
  for (const name of Object.keys(params)) {
    for (const text of ['x', '\0', '%', '9'.repeat(30)])
      yield { params: { ...params, [name]: text } };
  }
  for (const [name, value] of Object.entries(query ?? {})) {
    for (const other of spoiled(value, name)) {
      if (typeof other !== 'object') yield { query: { ...query, [name]: other } };
    }
  }
  if (body === undefined) return;
  yield { headers: { 'content-type': 'text/plain' } };
  yield { headers: { 'content-encoding': 'gzip' } };
  const bodies = Buffer.isBuffer(body)
    ? [undefined, body.subarray(0, body.length / 2), ...generated(fc.uint8Array())]
    : [...spoiled(body), ...generated(fc.jsonValue())];
  for (const other of bodies) yield { body: other };
}

let server: TestServer;
let sample: Sample;
let undone: Awaited<ReturnType<typeof rollingBack>>;

beforeAll(async () => {
  server = await startTestServer();
  sample = await addSample(server);
  await server.app.db.run('UPDATE users SET is_editor = true WHERE id = $1', [
    sample.people.maya.id,
  ]);
  undone = await rollingBack(server);
});

afterAll(async () => {
  await undone.close();
  await server.close();
});

test.each(allRoutes.map(({ endpoint }) => [routeName(endpoint), endpoint] as const))(
  '%s',
  async (_name, endpoint) => {
    const { maya } = sample.people;
    const good = await exampleCall(server.app.db, endpoint, sample.house, maya, true);
    const failures = [];
    for (const variation of variations(good)) {
      const { status } = await undone.attempt(() => maya.send(endpoint, { ...good, ...variation }));
      if (status === 500) failures.push(JSON.stringify(variation).slice(0, 400));
    }
    expect(failures).toEqual([]);
  },
);

test.each([
  ['broken JSON', '{"name":', 400],
  ['too much JSON', JSON.stringify({ name: 'x'.repeat(300_000) }), 413],
  ['deeply nested JSON', `{"name":${'['.repeat(90_000)}${']'.repeat(90_000)}}`, 400],
])('%s is refused with a message', async (_name, body, status) => {
  const rawBody = { contentTypes: ['application/json'], maxBytes: Infinity };
  const answer = await sample.people.maya.send(
    { method: 'post', path: '/houses', rawBody },
    { body },
  );
  expect(answer).toMatchObject({ status, body: { message: expect.any(String) } });
});
