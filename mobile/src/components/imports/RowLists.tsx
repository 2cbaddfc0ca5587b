import type { ListedRow } from '@evenhouse/core/contracts/imports';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { formatDay, t } from '../../locales';
import { Button } from '../ui/Button';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { ToggleRow } from '../ui/ToggleRow';
import { removesVanished, type ChoiceProps } from './importChoices';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 50;

interface LongGroupProps<Item> {
  label: string;
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  /** A row above the items. */
  children?: ReactNode;
}

function LongGroup<Item>({
  label,
  items,
  renderItem,
  children,
}: LongGroupProps<Item>): ReactElement | null {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (items.length === 0) return null;
  return (
    <Group label={label}>
      {children}
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          variant="plain"
          label={t('imports.showMore', { left: items.length - shown })}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </Group>
  );
}

export function RowLists({ preview, choices, choose }: ChoiceProps): ReactElement {
  const { money } = useHouse();
  const unreadable = preview.problems.filter((problem) => problem.unreadable);
  const renderRow = ({ date, title, amountMinor }: ListedRow, index: number): ReactElement => (
    <Row
      key={index}
      title={title ?? t('imports.payment')}
      subtitle={formatDay(date)}
      value={money(amountMinor)}
    />
  );
  return (
    <>
      <LongGroup
        label={t('imports.problems')}
        items={[...unreadable, ...preview.problems.filter((problem) => !problem.unreadable)]}
        renderItem={(problem, index) => (
          <Row
            key={index}
            icon={problem.unreadable ? 'close-circle-outline' : 'alert-circle-outline'}
            tone={problem.unreadable ? 'danger' : 'warning'}
            title={t('imports.line', { line: problem.line })}
            subtitle={problem.message}
          />
        )}
      >
        {unreadable.length > 0 && (
          <ToggleRow
            title={t('imports.skipUnreadable', { count: unreadable.length })}
            value={choices.skipUnreadable}
            onChange={(skipUnreadable) => choose({ skipUnreadable })}
          />
        )}
      </LongGroup>
      <LongGroup label={t('imports.vanished')} items={preview.vanishedRows} renderItem={renderRow}>
        <ToggleRow
          title={t('imports.removeVanished')}
          subtitle={t('imports.removeVanishedHint')}
          value={removesVanished(preview, choices)}
          onChange={(removeVanished) => choose({ removeVanished })}
        />
      </LongGroup>
      <LongGroup label={t('imports.newRows')} items={preview.newRows} renderItem={renderRow} />
    </>
  );
}
