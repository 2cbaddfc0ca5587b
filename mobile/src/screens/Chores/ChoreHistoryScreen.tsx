import type { ReactElement } from 'react';
import { CompletionList } from '../../components/chores/CompletionList';
import { Screen } from '../../components/ui/Screen';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';

export function ChoreHistoryScreen(): ReactElement {
  const { house } = useHouse();
  return (
    <Screen title={t('chores.history.title')} eyebrow={house.name} scroll={false}>
      <CompletionList />
    </Screen>
  );
}
