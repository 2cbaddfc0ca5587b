import type { Page } from '@evenhouse/core/contracts/fields';
import type { StatementLine } from '@evenhouse/core/contracts/statements';
import { effectOn } from '@evenhouse/core/money/expenseEffect';
import * as z from 'zod';
import type { Db } from '../config/database';
import { ledgerPositionSchema, linesOfMember, NEWEST } from '../models/ledgerLines';
import { readCursor, toPage } from '../models/paging';

const cursorSchema = z.tuple([ledgerPositionSchema, z.int()]);

/** Counts back from the stored net, so a page costs the same however long the history is. */
export async function pageOfStatement(
  db: Db,
  houseId: string,
  userId: string,
  cursor?: string,
): Promise<Page<StatementLine>> {
  const [position = NEWEST, carriedMinor] = readCursor(cursor, cursorSchema) ?? [];
  const stored = await linesOfMember(db, houseId, userId, position);
  let balanceMinor = carriedMinor ?? stored[0]?.netMinor ?? 0;
  const rows = stored.map((line) => {
    const { id, kind, date, title, amountMinor, payerId, receiverId } = line;
    const shareMinor = line.shares.find((share) => share.userId === userId)?.shareMinor ?? 0;
    const changeMinor = effectOn(userId, line);
    const runningMinor = balanceMinor;
    balanceMinor -= changeMinor;
    return {
      line: {
        id,
        kind,
        date,
        title,
        amountMinor,
        payerId,
        receiverId,
        shareMinor,
        changeMinor,
        runningMinor,
      },
      next: [[date, line.seq], balanceMinor],
    };
  });
  const { items, nextCursor } = toPage(rows, ({ next }) => next);
  return { items: items.map(({ line }) => line), nextCursor };
}
