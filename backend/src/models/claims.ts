import type { Db } from '../config/database';

/** The house, the name-only member whose place is claimed, and the user who claims it. */
export type Claim = [houseId: string, placeId: string, userId: string];

// Expenses, chores and bills have rules of their own for two places in one row.
const PLAIN_REFERENCES = {
  settlements: ['from_user_id', 'to_user_id'],
  todos: ['assignee_id'],
  import_columns: ['user_id'],
};

/** Every foreign key follows by itself. */
export async function handOverMembership(db: Db, claim: Claim): Promise<void> {
  await db.run('UPDATE memberships SET user_id = $3 WHERE house_id = $1 AND user_id = $2', claim);
}

export async function mergePlainReferences(db: Db, claim: Claim): Promise<void> {
  for (const [table, columns] of Object.entries(PLAIN_REFERENCES)) {
    for (const column of columns) {
      await db.run(
        `UPDATE ${table} SET ${column} = $3 WHERE house_id = $1 AND ${column} = $2`,
        claim,
      );
    }
  }
}

/** Rewrites the id where no foreign key reaches. The database refuses if any row still names it. */
export async function retirePlace(db: Db, claim: Claim): Promise<void> {
  const [houseId, placeId] = claim;
  await db.run(
    'UPDATE houses SET settle_plan = replace(settle_plan::text, $2, $3)::jsonb WHERE id = $1',
    claim,
  );
  await db.run(
    `UPDATE notifications SET params = replace(params::text, $2, $3)::jsonb
     WHERE house_id = $1 AND strpos(params::text, $2) > 0`,
    claim,
  );
  await db.run('DELETE FROM memberships WHERE house_id = $1 AND user_id = $2', [houseId, placeId]);
  await db.run(`UPDATE users SET display_name = '' WHERE id = $1`, [placeId]);
}
