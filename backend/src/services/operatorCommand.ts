import { dayField, emailField } from '@evenhouse/core/contracts/fields';
import { shiftDay } from '@evenhouse/core/dates/days';
import * as z from 'zod';
import type { Db } from '../config/database';
import { setEditor } from '../models/editors';
import { deleteEntitlements } from '../models/entitlements';
import { findCredentialsByEmail } from '../models/users';
import { grantPremium } from './premium';

const USAGE = `Usage:
  npm run operator -- grant editor <e-mail>
  npm run operator -- revoke editor <e-mail>
  npm run operator -- grant premium <e-mail> [<last day, YYYY-MM-DD>]
  npm run operator -- revoke premium <e-mail>`;

const commandSchema = z.union([
  z.tuple([z.enum(['grant', 'revoke']), z.enum(['editor', 'premium']), emailField]),
  z.tuple([z.literal('grant'), z.literal('premium'), emailField, dayField]),
]);

/** Answers with what it did, or throws with what is wrong. */
export async function runOperatorCommand(db: Db, now: Date, words: string[]): Promise<string> {
  const command = commandSchema.safeParse(words);
  if (!command.success) throw new Error(USAGE);
  const [verb, what, email, lastDay] = command.data;

  const user = await findCredentialsByEmail(db, email);
  if (!user) throw new Error(`No account has the address ${email}.`);

  if (what === 'editor') {
    await setEditor(db, user.id, verb === 'grant');
    return `${email} is ${verb === 'grant' ? 'now' : 'no longer'} a content editor.`;
  }
  if (verb === 'revoke') {
    await deleteEntitlements(db, user.id);
    return `${email} no longer has premium.`;
  }
  const expiresAt = lastDay ? new Date(`${shiftDay(lastDay, 1)}T00:00:00Z`) : null;
  if (expiresAt && expiresAt <= now) throw new Error(`${lastDay} is in the past.`);
  await grantPremium(db, user.id, expiresAt);
  return `${email} has premium ${lastDay ? `through ${lastDay} (UTC)` : 'with no end'}.`;
}
