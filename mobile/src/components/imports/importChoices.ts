import type { QueryInput } from '@evenhouse/core/contracts/endpoint';
import {
  RATE_PATTERN,
  type DateOrder,
  type ImportPerson,
  type ImportPreview,
  type previewImport,
} from '@evenhouse/core/contracts/imports';

export interface ImportChoices {
  /** One match per person; unset while the preview's suggestions stand. */
  people?: string[];
  /** By currency: the rate as typed, or null to leave its rows out. */
  rates: Record<string, string | null>;
  dateOrder?: DateOrder;
  skipUnreadable: boolean;
  removeVanished?: boolean;
}

export interface ChoiceProps {
  preview: ImportPreview;
  choices: ImportChoices;
  choose: (changes: Partial<ImportChoices>) => void;
}

export function readRate(typed: string): string | undefined {
  const rate = typed.trim().replace(',', '.').replace(/^\./, '0.').replace(/\.$/, '');
  return RATE_PATTERN.test(rate) ? rate : undefined;
}

export function everyoneIn({ people, unlisted }: ImportPreview): ImportPerson[] {
  return unlisted ? [...people, unlisted] : people;
}

/** A file that shares no row with the house is probably another group's. */
export function removesVanished(preview: ImportPreview, choices: ImportChoices): boolean {
  return choices.removeVanished ?? preview.heldCount > 0;
}

/** The choices that change the preview. */
export function previewQuery({
  people,
  rates,
  dateOrder,
}: ImportChoices): QueryInput<typeof previewImport> {
  const decided = Object.entries(rates).flatMap(([currency, typed]) => {
    const rate = typed === null ? 'skip' : readRate(typed);
    return rate ? [`${currency}:${rate}`] : [];
  });
  return { people: people?.join(), rates: decided.join() || undefined, dateOrder };
}
