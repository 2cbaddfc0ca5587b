import type { ExpenseFilter } from '@evenhouse/core/contracts/expenses';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { formatDay, t } from '../../locales';
import { Chip, ChipRow } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { MemberAvatar } from '../ui/MemberAvatar';
import { OptionSheet } from '../ui/OptionSheet';
import { categoryName, categoryOptions } from './categories';
import { DateFilterSheet } from './DateFilterSheet';

type FilterName = 'person' | 'category' | 'dates';

function periodText({ from, to }: ExpenseFilter): string | undefined {
  if (from && to) return t('expenses.search.between', { from: formatDay(from), to: formatDay(to) });
  if (from) return t('expenses.search.since', { from: formatDay(from) });
  return to && t('expenses.search.until', { to: formatDay(to) });
}

interface SearchFiltersProps {
  filter: ExpenseFilter;
  onChange: (filter: ExpenseFilter) => void;
}

export function SearchFilters({ filter, onChange }: SearchFiltersProps): ReactElement {
  const { members, nameOf } = useHouse();
  const [open, setOpen] = useState<FilterName | null>(null);
  const { personId, payerId, category } = filter;
  const close = (): void => setOpen(null);
  const set = (changes: ExpenseFilter): void => onChange({ ...filter, ...changes });

  const chip = (name: FilterName, icon: IconName, value: string | undefined): ReactElement => {
    const label = t(`expenses.search.${name}`);
    return (
      <Chip
        role="button"
        icon={icon}
        label={value ?? label}
        spokenLabel={value && t('common.fieldValue', { label, value })}
        selected={value !== undefined}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(name);
        }}
      />
    );
  };

  return (
    <ChipRow>
      {chip('person', 'person-outline', personId && nameOf(personId))}
      {personId && (
        <Chip
          label={t('expenses.search.onlyPaid')}
          selected={!!payerId}
          onPress={() => set({ payerId: payerId ? undefined : personId })}
        />
      )}
      {chip('category', 'pricetag-outline', category && categoryName(category))}
      {chip('dates', 'calendar-outline', periodText(filter))}

      {open === 'person' && (
        <OptionSheet
          title={t('expenses.search.person')}
          options={[
            { value: null, label: t('expenses.search.anyone'), icon: 'people-outline' },
            ...members.map(({ userId }) => ({
              value: userId,
              label: nameOf(userId),
              leading: <MemberAvatar userId={userId} size={40} />,
            })),
          ]}
          value={personId ?? null}
          onChange={(userId) => set({ personId: userId ?? undefined, payerId: undefined })}
          onClose={close}
        />
      )}
      {open === 'category' && (
        <OptionSheet
          title={t('expenses.search.category')}
          options={[
            { value: null, label: t('expenses.search.anyCategory'), icon: 'apps-outline' },
            ...categoryOptions(),
          ]}
          value={category ?? null}
          onChange={(chosen) => set({ category: chosen ?? undefined })}
          onClose={close}
        />
      )}
      {open === 'dates' && <DateFilterSheet value={filter} onChange={set} onClose={close} />}
    </ChipRow>
  );
}
