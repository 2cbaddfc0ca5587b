import type { Chore } from '@evenhouse/core/contracts/chores';
import type { ReactElement } from 'react';
import { ComingTurns } from '../../components/chores/ComingTurns';
import { CompletionList } from '../../components/chores/CompletionList';
import { WithChore } from '../../components/chores/WithChore';
import { Card } from '../../components/ui/Card';
import { Label } from '../../components/ui/Label';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { t } from '../../locales';
import { useParams } from '../../navigation';

function ChoreDetail({ chore }: { chore: Chore }): ReactElement {
  const header = (
    <>
      {!!chore.description && (
        <Card>
          <Label selectable>{chore.description}</Label>
        </Card>
      )}
      {chore.active ? (
        <ComingTurns chore={chore} />
      ) : (
        <Notice
          tone="warning"
          icon="pause"
          title={t('chores.paused')}
          message={t('chores.pausedHint')}
        />
      )}
    </>
  );
  return (
    <Screen title={chore.name} eyebrow={t(`chores.frequencies.${chore.frequency}`)} scroll={false}>
      <CompletionList choreId={chore.id} header={header} />
    </Screen>
  );
}

export function ChoreDetailScreen(): ReactElement {
  const { choreId } = useParams<'ChoreDetail'>();
  return <WithChore id={choreId}>{(chore) => <ChoreDetail chore={chore} />}</WithChore>;
}
