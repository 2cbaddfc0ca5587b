import type { ExpenseFilter } from '@evenhouse/core/contracts/expenses';
import { shiftDay } from '@evenhouse/core/dates/days';
import { useState, type ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { DateField } from '../ui/DateField';
import { Sheet } from '../ui/Sheet';

type Period = Pick<ExpenseFilter, 'from' | 'to'>;

const PRESETS = ['any', 'thisMonth', 'lastMonth', 'thisYear'] as const;

function presetPeriods(today: string): Record<(typeof PRESETS)[number], Period> {
  const firstOfMonth = (day: string): string => `${day.slice(0, 7)}-01`;
  const thisMonth = firstOfMonth(today);
  const nextMonth = firstOfMonth(shiftDay(thisMonth, 31));
  const endOfLastMonth = shiftDay(thisMonth, -1);
  const year = today.slice(0, 4);
  return {
    any: { from: undefined, to: undefined },
    thisMonth: { from: thisMonth, to: shiftDay(nextMonth, -1) },
    lastMonth: { from: firstOfMonth(endOfLastMonth), to: endOfLastMonth },
    thisYear: { from: `${year}-01-01`, to: `${year}-12-31` },
  };
}

interface DateFilterSheetProps {
  value: Period;
  onChange: (period: Period) => void;
  onClose: () => void;
}

export function DateFilterSheet({ value, onChange, onClose }: DateFilterSheetProps): ReactElement {
  const periods = presetPeriods(useHouse().today);
  const [from, setFrom] = useState(value.from);
  const [to, setTo] = useState(value.to);
  const backwards = from !== undefined && to !== undefined && to < from;

  const choose = (period: Period): void => {
    onChange(period);
    onClose();
  };

  return (
    <Sheet
      title={t('expenses.search.dates')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.done')}
          disabled={backwards}
          onPress={() => choose({ from, to })}
        />
      }
    >
      <ChipRow>
        {PRESETS.map((name) => (
          <Chip
            key={name}
            label={t(`expenses.search.periods.${name}`)}
            onPress={() => choose(periods[name])}
          />
        ))}
      </ChipRow>
      <DateField
        label={t('expenses.search.from')}
        value={from ?? null}
        onChange={setFrom}
        onClear={() => setFrom(undefined)}
      />
      <DateField
        label={t('expenses.search.to')}
        value={to ?? null}
        onChange={setTo}
        onClear={() => setTo(undefined)}
        error={backwards ? t('expenses.search.backwards') : undefined}
      />
    </Sheet>
  );
}
