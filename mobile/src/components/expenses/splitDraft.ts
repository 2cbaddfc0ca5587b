import type { SplitInput } from '@evenhouse/core/contracts/expenses';
import type { Member } from '@evenhouse/core/contracts/member';
import { formatMoney, toAmountText } from '@evenhouse/core/money/formatMoney';
import { parseAmount } from '@evenhouse/core/money/parseAmount';
import {
  divideByWeight,
  isWeight,
  splitAmount,
  sum,
  type Share,
  type SplitMode,
} from '@evenhouse/core/money/split';
import { currentLocale, t } from '../../locales';

/** A split as it is being typed. Each mode keeps its own entries, so trying another loses nothing. */
export interface SplitDraft {
  mode: SplitMode;
  /** Who is ticked in an equal split; null stands for all active members. */
  ticked: string[] | null;
  amounts: Record<string, string>;
  weights: Record<string, string>;
}

export interface SplitContext {
  /** Zero while the form has no readable amount. */
  amountMinor: number;
  currency: string;
  /** Who can take part, in membership order. */
  people: readonly Member[];
}

export interface ResolvedSplit {
  input: SplitInput;
  /** Empty until the split is valid. */
  shares: Share[];
  /** Why it cannot be saved. */
  problem?: string;
  /** What is wrong with one person's entry, by user id. */
  entryErrors: Record<string, string>;
  /** What an exact split has yet to assign. */
  leftMinor: number;
}

type Entry = SplitInput['shares'][number] | { error: string } | null;

export const EVERYONE_EQUALLY: SplitDraft = {
  mode: 'equal',
  ticked: null,
  amounts: {},
  weights: {},
};

export function draftOf({ splitMode, shares }: SplitInput, currency: string): SplitDraft {
  const draft: SplitDraft = {
    mode: splitMode,
    ticked: shares.map((share) => share.userId),
    amounts: {},
    weights: {},
  };
  for (const { userId, shareMinor, weight } of shares) {
    if (splitMode === 'exact')
      draft.amounts[userId] = toAmountText(shareMinor ?? 0, currency, currentLocale());
    if (splitMode === 'shares') draft.weights[userId] = String(weight);
  }
  return draft;
}

export function isTicked(draft: SplitDraft, member: Member): boolean {
  return draft.ticked?.includes(member.userId) ?? member.status === 'active';
}

export function weightText(draft: SplitDraft, member: Member): string {
  return draft.weights[member.userId] ?? (isTicked(draft, member) ? '1' : '0');
}

/** Null for someone who takes no part: unticked, left blank, or given no shares. */
function readEntry(draft: SplitDraft, member: Member, currency: string): Entry {
  const { userId } = member;
  if (draft.mode === 'equal') return isTicked(draft, member) ? { userId } : null;
  if (draft.mode === 'exact') {
    const share = parseAmount(draft.amounts[userId] ?? '', {
      currency,
      locale: currentLocale(),
      allowZero: true,
    });
    if (share.ok) return { userId, shareMinor: share.minor };
    return share.problem === 'amount_empty' ? null : { error: t(`errors.${share.problem}`) };
  }
  const text = weightText(draft, member).trim();
  const weight = /^\d*$/.test(text) ? Number(text) : NaN;
  if (weight === 0) return null;
  return isWeight(weight) ? { userId, weight } : { error: t('errors.split_bad_weight') };
}

/** Reads a draft by the rules that the server applies, so what it shows is what gets stored. */
export function resolveSplit(
  draft: SplitDraft,
  { amountMinor, currency, people }: SplitContext,
): ResolvedSplit {
  const input: SplitInput = { splitMode: draft.mode, shares: [] };
  const entryErrors: Record<string, string> = {};
  for (const member of people) {
    const entry = readEntry(draft, member, currency);
    if (entry && 'error' in entry) entryErrors[member.userId] = entry.error;
    else if (entry) input.shares.push(entry);
  }

  const assignedMinor = sum(input.shares.map((share) => share.shareMinor ?? 0));
  const leftMinor = draft.mode === 'exact' ? amountMinor - assignedMinor : 0;
  const invalid = (problem: string): ResolvedSplit => ({
    input,
    shares: [],
    problem,
    entryErrors,
    leftMinor,
  });

  if (Object.keys(entryErrors).length > 0) return invalid(t('expenses.split.unreadable'));
  if (leftMinor !== 0) {
    const amount = formatMoney(Math.abs(leftMinor), currency, currentLocale());
    return invalid(t(leftMinor > 0 ? 'expenses.split.left' : 'expenses.split.over', { amount }));
  }
  const split = splitAmount(
    { ...input, amountMinor },
    people.map((member) => member.userId),
  );
  return split.ok
    ? { input, shares: split.shares, entryErrors, leftMinor }
    : invalid(t(`errors.${split.problem}`));
}

/** The draft with what is left spread over those who have no amount yet, if there are both. */
export function withRestShared(
  draft: SplitDraft,
  leftMinor: number,
  { currency, people }: SplitContext,
): SplitDraft | null {
  const blank = people.filter(
    (member) => isTicked(draft, member) && !draft.amounts[member.userId]?.trim(),
  );
  if (leftMinor <= 0 || blank.length === 0) return null;
  const parts = divideByWeight(
    leftMinor,
    blank.map(() => 1),
  );
  const filled = blank.map(
    ({ userId }, index) =>
      [userId, toAmountText(parts[index] ?? 0, currency, currentLocale())] as const,
  );
  return { ...draft, amounts: { ...draft.amounts, ...Object.fromEntries(filled) } };
}
