import type { ReactElement } from 'react';
import { CompletionList } from '../../components/chores/CompletionList';
import { Screen } from '../../components/ui/Screen';
import { t } from '../../locales';

export function ChoreHistoryScreen(): ReactElement {
  return (
    <Screen title={t('chores.history.title')} scroll={false}>
      <CompletionList />
    </Screen>
  );
}
