import type { Chore } from '@evenhouse/core/contracts/chores';
import { useState, type ReactElement } from 'react';
import { useChores } from '../../api/choresApi';
import { t } from '../../locales';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';

interface WithChoreProps {
  id: string;
  children: (chore: Chore) => ReactElement;
}

/** For a screen about one chore. If it is deleted meanwhile, the screen and what was typed stay. */
export function WithChore({ id, children }: WithChoreProps): ReactElement {
  const chores = useChores();
  const listed = chores.data?.items.find((chore) => chore.id === id);
  const [lastSeen, setLastSeen] = useState(listed);
  if (listed && listed !== lastSeen) setLastSeen(listed);

  if (lastSeen) return children(lastSeen);
  return (
    <Screen title={t('common.tabs.Chores')}>
      <Loaded query={chores}>
        {() => <Notice tone="warning" message={t('errors.not_found')} />}
      </Loaded>
    </Screen>
  );
}
