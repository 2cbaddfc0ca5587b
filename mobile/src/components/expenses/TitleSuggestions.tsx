import type { Expense } from '@evenhouse/core/contracts/expenses';
import { foldText } from '@evenhouse/core/text/foldText';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useExpenses } from '../../api/expensesApi';
import { t } from '../../locales';
import { size, space } from '../../theme';
import { Chip } from '../ui/Chip';
import { CATEGORY_LOOKS } from './categories';

type Suggestion = Pick<Expense, 'title' | 'category'>;

const MOST_SHOWN = 6;

/** The titles in the loaded list, most used first, each with its latest category. */
function usualTitles(expenses: readonly Expense[]): Suggestion[] {
  const byTitle = new Map<string, Suggestion & { uses: number }>();
  for (const { title, category, billId, refund } of expenses) {
    if (billId || refund) continue;
    const known = byTitle.get(foldText(title)) ?? { title, category, uses: 0 };
    byTitle.set(foldText(title), { ...known, uses: known.uses + 1 });
  }
  return [...byTitle.values()].sort((a, b) => b.uses - a.uses);
}

interface TitleSuggestionsProps {
  typed: string;
  onPick: (suggestion: Suggestion) => void;
}

export function TitleSuggestions({ typed, onPick }: TitleSuggestionsProps): ReactElement | null {
  const { items } = useExpenses();
  const titles = useMemo(() => usualTitles(items), [items]);
  const wanted = foldText(typed.trim());
  const matches = titles.filter(({ title }) => foldText(title).includes(wanted));
  if (matches.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {matches.slice(0, MOST_SHOWN).map(({ title, category }) => (
        <Chip
          key={title}
          icon={CATEGORY_LOOKS[category].icon}
          label={title}
          spokenLabel={t('expenses.editor.useTitle', { title })}
          onPress={() => onPick({ title, category })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Out to the card's edges, and closer to its field than the next one is.
  strip: {
    marginHorizontal: -space.lg,
    marginTop: -space.sm,
    marginBottom: -space.xs,
    minHeight: size.target,
  },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
