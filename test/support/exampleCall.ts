import type { Endpoint } from '@evenhouse/core/contracts/endpoint';
import sharp from 'sharp';
import type { Db } from '../../backend/src/config/database';
import type { TestHouse, TestUser } from '../../backend/test/support/server';
import { exampleInput } from './exampleInput';

type Row = Record<string, unknown>;

const NOBODY = '00000000-0000-4000-8000-000000000000';

const FILES: Record<string, Buffer> = {
  'image/jpeg': await sharp({
    create: { width: 1600, height: 1200, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer(),
  'text/csv': Buffer.from(
    'Date,Description,Category,Cost,Currency,Ana,Ben\n2026-03-01,Soap,General,4.00,EUR,2.00,-2.00\n',
  ),
};

const FOR_A_PAID_BILL = /^DELETE .*payment$|bills.*expense$/;
const FOR_A_NAME_ONLY_MEMBER = /^PUT .*:userId$|:userId\/invite$/;

const FIXED_HINTS = {
  confirmFormerMember: 'true',
  skipUnreadable: 'true',
  removeVanished: 'false',
  skipped: [],
  active: true,
  photoUrl: null,
  imageUrl: null,
  cursor: null,
  url: 'https://example.test',
  phone: '+491512345678',
  iban: 'DE89370400440532013000',
  code_challenge: 'a'.repeat(43),
  codeVerifier: 'a'.repeat(43),
  people: 'new,new',
  rates: 'GBP:1.17',
};

const HINTS_BY_ROUTE: Record<string, Row> = {
  'GET /houses/:houseId/stats': { to: new Date().toISOString().slice(0, 7) },
  'POST /me/email': { email: 'another@example.test' },
  'POST /houses/:houseId/absences': {
    lastDay: new Date(Date.now() + 7 * 86_400_000).toISOString().slice(0, 10),
  },
  'POST /houses/:houseId/invites/email': { userId: undefined },
};

export async function houseTables(db: Db): Promise<string[]> {
  const rows = await db.many<{ name: string }>(
    `SELECT table_name AS name FROM information_schema.columns NATURAL JOIN information_schema.tables
     WHERE table_schema = 'public' AND column_name = 'house_id' AND table_type = 'BASE TABLE' ORDER BY 1`,
  );
  return rows.map(({ name }) => name);
}

/** A live record of the house, from the table that a path's segment names. */
async function recordFor(
  db: Db,
  segment: string,
  houseId: string,
  paid: boolean,
): Promise<Row | undefined> {
  if (segment === 'content') return db.maybeOne('SELECT * FROM content_items LIMIT 1');
  const table = (await houseTables(db)).find((name) => name.endsWith(segment.replace('-', '_')));
  if (!table) return undefined;
  const rows = await db.many<Row>(`SELECT * FROM ${table} WHERE house_id = $1`, [houseId]);
  return rows.findLast((row) => !row.deleted && Boolean(row.paid_at) === paid) ?? rows[0];
}

/**
 * Input for any endpoint that names real records and people of a house, so that a test or a
 * benchmark gets past parsing without knowing the route.
 */
export async function exampleCall(
  db: Db,
  endpoint: Endpoint,
  house: TestHouse,
  caller: TestUser,
  withFilters = false,
) {
  const housemate = house.members.findLast(({ id }) => id !== caller.id) ?? caller;
  const nameOnly = await db.maybeOne<{ userId: string }>(
    `SELECT "userId" FROM house_members WHERE house_id = $1 AND "nameOnly" AND status = 'active' AND $2`,
    [house.id, FOR_A_NAME_ONLY_MEMBER.test(routeName(endpoint))],
  );
  const params: Record<string, string> = {};
  let record: Row | undefined = await db.one('SELECT * FROM houses WHERE id = $1', [house.id]);
  for (const [, segment = '', name = ''] of endpoint.path.matchAll(/([\w-]+)\/:(\w+)/g)) {
    if (name === 'houseId') params[name] = house.id;
    else if (name === 'userId') params[name] = nameOnly?.userId ?? housemate.id;
    else {
      record = await recordFor(db, segment, house.id, FOR_A_PAID_BILL.test(routeName(endpoint)));
      params[name] = String(record?.id ?? NOBODY);
    }
  }

  const hints: Row = {
    payerId: caller.id,
    paidBy: caller.id,
    fromUserId: caller.id,
    toUserId: housemate.id,
    userId: housemate.id,
    assigneeId: housemate.id,
    rotation: [caller.id, housemate.id],
    houseId: house.id,
    name: house.name,
    currency: house.currency,
    timeZone: house.timeZone,
    email: caller.email,
    password: caller.password,
    code: /invites|join/.test(endpoint.path) ? record?.invite_code : '234567',
    version: record?.version,
    dueDate: record?.next_due ?? '2150-01-01',
  };
  const { query, body } = exampleInput(
    endpoint,
    { ...FIXED_HINTS, ...hints, ...HINTS_BY_ROUTE[routeName(endpoint)] },
    withFilters,
  );
  return { params, query, body: FILES[endpoint.rawBody?.contentTypes[0] ?? ''] ?? body };
}

export const routeName = ({ method, path }: Endpoint): string => `${method.toUpperCase()} ${path}`;
