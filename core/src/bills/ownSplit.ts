import type { Bill, OwnSplit } from '../contracts/bills';
import type { SplitInput } from '../contracts/expenses';
import { splitAmount, sum, type Share, type SplitMode } from '../money/split';

/** Each is a key of `errors` in the locales. */
export type ReviewReason = 'bill_people_changed' | 'bill_amount_changed';

/** "Everyone, equally" needs no keeping: it then follows whoever lives in the house. */
export function keptSplit(
  splitMode: SplitMode,
  shares: Share[],
  activeIds: readonly string[],
): OwnSplit | null {
  const leftOut = activeIds.filter((userId) => !shares.some((share) => share.userId === userId));
  return splitMode === 'equal' && leftOut.length === 0 ? null : { splitMode, shares, leftOut };
}

/** Why a bill's own split cannot be used as it stands, if it cannot. */
export function reviewReason(
  split: OwnSplit | null,
  amountMinor: number,
  activeIds: readonly string[],
): ReviewReason | null {
  if (!split) return null;
  const sharing = split.shares.map((share) => share.userId);
  const someoneWent = sharing.some((userId) => !activeIds.includes(userId));
  const someoneCame = activeIds.some((id) => !sharing.includes(id) && !split.leftOut.includes(id));
  if (someoneWent || someoneCame) return 'bill_people_changed';
  const totalMinor = sum(split.shares.map((share) => share.shareMinor));
  return split.splitMode === 'exact' && totalMinor !== amountMinor ? 'bill_amount_changed' : null;
}

/** The split that a bill's expense gets, without anyone who has gone. */
export function splitToUse(split: OwnSplit | null, activeIds: readonly string[]): SplitInput {
  if (!split) return { splitMode: 'equal', shares: activeIds.map((userId) => ({ userId })) };
  const shares = split.shares.filter(({ userId }) => activeIds.includes(userId));
  return { splitMode: split.splitMode, shares };
}

/** What each member would owe if the bill were split now. Empty while its split needs a review. */
export function sharesOf(
  { ownSplit, amountMinor }: Pick<Bill, 'ownSplit' | 'amountMinor'>,
  activeIds: readonly string[],
): Share[] {
  if (reviewReason(ownSplit, amountMinor, activeIds)) return [];
  const split = splitAmount({ ...splitToUse(ownSplit, activeIds), amountMinor }, activeIds);
  return split.ok ? split.shares : [];
}
