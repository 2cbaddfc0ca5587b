import { randomInt } from 'node:crypto';
import type { House } from '@evenhouse/core/contracts/house';
import { INVITE_DAYS } from '@evenhouse/core/contracts/invites';
import { addHours } from 'date-fns/addHours';
import type { Db } from '../config/database';
import { saveInviteCode } from '../models/houses';
import { findInviteTarget, type InviteCode } from '../models/invites';
import type { HouseTx } from './writeHouse';

// Nothing that is easily misread: no 0 or O, 1, I or L, 2 or Z, 5 or S, 8 or B, U or V.
const ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';

// A house's code is typed. A personal one hands over a balance, and travels only in a link.
const LENGTHS = { house: 6, personal: 20 };

export async function newInviteCode(
  db: Db,
  kind: keyof typeof LENGTHS,
  now: Date,
): Promise<InviteCode> {
  const code = Array.from(
    { length: LENGTHS[kind] },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');
  if (await findInviteTarget(db, code)) return newInviteCode(db, kind, now);
  return { code, expiresAt: addHours(now, INVITE_DAYS * 24).toISOString() };
}

export async function renewHouseCode(tx: HouseTx): Promise<House> {
  tx.changed('house');
  return saveInviteCode(tx.db, tx.house.id, await newInviteCode(tx.db, 'house', tx.now));
}
