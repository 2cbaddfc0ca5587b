import type { ReactElement } from 'react';
import { useAbsences } from '../../api/choresApi';
import { AwayForm } from '../../components/chores/AwayForm';
import { AwayList } from '../../components/chores/AwayList';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { t } from '../../locales';

export function AwayScreen(): ReactElement {
  const absences = useAbsences();
  return (
    <Screen title={t('chores.away.title')} onRefresh={absences.refetch}>
      <AwayForm />
      <Loaded query={absences}>{({ items }) => <AwayList absences={items} />}</Loaded>
    </Screen>
  );
}
