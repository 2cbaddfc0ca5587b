import type { AwaySpan } from '@evenhouse/core/chores/rotation';
import type { StoredChore } from '@evenhouse/core/chores/storedChore';
import type { Db } from '../config/database';
import { COMPLETION_COLUMNS } from './choreCompletions';

export interface ChoreRow extends StoredChore {
  /** The away dates that cover `nextDue`. */
  away: AwaySpan[];
}

const SELECT_CHORES = `SELECT c.id, c.house_id AS "houseId", c.name, c.description, c.frequency,
    c.start_date AS "startDate", c.anchor_day AS "anchorDay", c.next_due AS "nextDue",
    c.current_index AS "currentIndex", c.handed_to AS "handedToId", c.active, c.version,
    ARRAY(SELECT user_id FROM chore_seats WHERE chore_id = c.id ORDER BY position) AS rotation,
    ARRAY(SELECT user_id FROM chore_seats WHERE chore_id = c.id AND skipped ORDER BY position)
      AS skipped,
    (SELECT to_json(latest) FROM (SELECT ${COMPLETION_COLUMNS} FROM chore_completions d
      WHERE d.chore_id = c.id ORDER BY d.seq DESC LIMIT 1) latest) AS "lastCompletion",
    ARRAY(SELECT json_build_object('userId', user_id, 'firstDay', first_day, 'lastDay', last_day)
      FROM absences a WHERE a.house_id = c.house_id AND NOT a.deleted
        AND c.next_due BETWEEN first_day AND last_day) AS away
  FROM chores c`;

export function selectChores(db: Db, houseIds: string[]): Promise<ChoreRow[]> {
  return db.many(
    `${SELECT_CHORES} WHERE c.house_id = ANY ($1) AND NOT c.deleted ORDER BY c.seq DESC`,
    [houseIds],
  );
}

export function selectChoresToRemind(db: Db, houseIds: string[], now: Date): Promise<ChoreRow[]> {
  return db.many(`${SELECT_CHORES} WHERE c.house_id = ANY ($1) AND c.remind_at <= $2`, [
    houseIds,
    now,
  ]);
}

export function findChoreByClientId(
  db: Db,
  houseId: string,
  createdBy: string,
  clientId: string,
): Promise<ChoreRow | undefined> {
  return db.maybeOne(
    `${SELECT_CHORES} WHERE c.house_id = $1 AND c.created_by = $2 AND c.client_id = $3`,
    [houseId, createdBy, clientId],
  );
}

const WRITTEN_COLUMNS = `name, description, frequency, start_date, anchor_day, next_due,
  current_index, handed_to, active, version`;
const WRITTEN_VALUES = '$3, $4, $5, $6, $7, $8, $9, $10, $11, $12';

function valuesOf(chore: StoredChore): unknown[] {
  const { id, houseId, name, description, frequency, startDate, anchorDay, nextDue } = chore;
  const { currentIndex, handedToId, active, version } = chore;
  return [
    id,
    houseId,
    name,
    description,
    frequency,
    startDate,
    anchorDay,
    nextDue,
    currentIndex,
    handedToId,
    active,
    version,
  ];
}

async function insertSeats(db: Db, { id, houseId, rotation, skipped }: StoredChore): Promise<void> {
  await db.run(
    `INSERT INTO chore_seats (chore_id, house_id, user_id, position, skipped)
     SELECT $1, $2, user_id, position, user_id = ANY ($4)
     FROM unnest($3::uuid[]) WITH ORDINALITY AS seat (user_id, position)`,
    [id, houseId, rotation, skipped],
  );
}

export async function insertChore(
  db: Db,
  chore: StoredChore,
  createdBy: string,
  clientId: string,
): Promise<void> {
  await db.run(
    `INSERT INTO chores (id, house_id, ${WRITTEN_COLUMNS}, created_by, client_id)
     VALUES ($1, $2, ${WRITTEN_VALUES}, $13, $14)`,
    [...valuesOf(chore), createdBy, clientId],
  );
  await insertSeats(db, chore);
}

export async function saveChore(db: Db, chore: StoredChore): Promise<void> {
  await db.run(
    `WITH old_seats AS (DELETE FROM chore_seats WHERE chore_id = $1)
     UPDATE chores SET (${WRITTEN_COLUMNS}) = (${WRITTEN_VALUES}) WHERE id = $1 AND house_id = $2`,
    valuesOf(chore),
  );
  await insertSeats(db, chore);
}

/** The row stays, because its clientId and its completions do. */
export function markChoreDeleted(
  db: Db,
  houseId: string,
  id: string,
): Promise<{ id: string } | undefined> {
  return db.maybeOne(
    'UPDATE chores SET deleted = true, remind_at = NULL WHERE house_id = $1 AND id = $2 RETURNING id',
    [houseId, id],
  );
}
