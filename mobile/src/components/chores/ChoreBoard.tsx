import { CHORE_SECTIONS, orderChores, sectionOf } from '@evenhouse/core/chores/order';
import type { Chore } from '@evenhouse/core/contracts/chores';
import { useState, type ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { ChoreRow } from './ChoreRow';
import { NoChores } from './NoChores';
import { useTurnActions } from './useTurnActions';
import { WheelCard } from './WheelCard';

interface ChoreBoardProps {
  chores: Chore[];
  chosenId: string | undefined;
  onChoose: (id: string) => void;
}

/** One chore's wheel over the list of them all. */
export function ChoreBoard({ chores, chosenId, onChoose }: ChoreBoardProps): ReactElement {
  const navigation = useAppNavigation();
  const { me, today } = useHouse();
  const actions = useTurnActions();
  const ordered = orderChores(chores, me.userId, today);

  // Done sends a chore down the list, but its wheel must stay to be seen turning.
  const [shownId, setShownId] = useState<string>();
  const byId = (id?: string): Chore | undefined => chores.find((chore) => chore.id === id);
  const shown = byId(chosenId) ?? byId(shownId) ?? ordered[0];
  if (shown?.id !== shownId) setShownId(shown?.id);
  if (!shown) return <NoChores />;

  const rowOf = (chore: Chore): ReactElement => (
    <ChoreRow
      key={chore.id}
      chore={chore}
      selected={chore === shown}
      onSelect={() => onChoose(chore.id)}
      onDone={() => {
        onChoose(chore.id);
        actions.finish(chore);
      }}
    />
  );

  return (
    <>
      <WheelCard chore={shown} actions={actions} />
      {CHORE_SECTIONS.map((section) => {
        const listed = ordered.filter((chore) => sectionOf(chore, me.userId, today) === section);
        return listed.length === 0 ? null : (
          <Group key={section} label={t(`chores.sections.${section}`)}>
            {listed.map(rowOf)}
          </Group>
        );
      })}
      <Group>
        <Row
          icon="checkmark-done-outline"
          title={t('chores.history.title')}
          onPress={() => navigation.navigate('ChoreHistory')}
        />
      </Group>
    </>
  );
}
