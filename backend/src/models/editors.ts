import type { Db } from '../config/database';

export async function setEditor(db: Db, userId: string, isEditor: boolean): Promise<void> {
  await db.run('UPDATE users SET is_editor = $2 WHERE id = $1', [userId, isEditor]);
}
