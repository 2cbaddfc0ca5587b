import type { Chore } from '../contracts/chores';

export const CHORE_SECTIONS = ['yours', 'overdue', 'coming', 'paused'] as const;
export type ChoreSection = (typeof CHORE_SECTIONS)[number];

type Listed = Pick<Chore, 'name' | 'active' | 'assigneeId' | 'nextDue'>;

export function isOverdue(chore: Pick<Chore, 'active' | 'nextDue'>, today: string): boolean {
  return chore.active && chore.nextDue < today;
}

export function sectionOf(chore: Listed, userId: string, today: string): ChoreSection {
  if (!chore.active) return 'paused';
  if (chore.assigneeId === userId) return 'yours';
  return isOverdue(chore, today) ? 'overdue' : 'coming';
}

/** Your turns, then other people's overdue ones, then the rest; soonest first within each. */
export function orderChores<C extends Listed>(
  chores: readonly C[],
  userId: string,
  today: string,
): C[] {
  const rank = (chore: C): number => CHORE_SECTIONS.indexOf(sectionOf(chore, userId, today));
  return [...chores].sort(
    (a, b) =>
      rank(a) - rank(b) || a.nextDue.localeCompare(b.nextDue) || a.name.localeCompare(b.name),
  );
}
