import { isLastAccount } from '@evenhouse/core/houses/membership';
import { useState, type ReactElement } from 'react';
import { refetchResources } from '../../api/queryClient';
import { ExportRow } from '../../components/houses/ExportRow';
import { HouseDetails } from '../../components/houses/HouseDetails';
import { InviteCodeCard } from '../../components/houses/InviteCodeCard';
import { LeaveSheet } from '../../components/houses/LeaveSheet';
import { MemberList } from '../../components/houses/MemberList';
import { Group } from '../../components/ui/Group';
import { HeaderButton } from '../../components/ui/HeaderButton';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';

export function HouseInfoScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const { house, members, me, isAdmin } = useHouse();
  const [leaving, setLeaving] = useState(false);
  const leave = (): void =>
    isLastAccount(members, me.userId) ? navigate('DeleteHouse') : setLeaving(true);

  return (
    <Screen
      eyebrow={t('houses.info.title')}
      title={house.name}
      onRefresh={() => refetchResources(['house', 'members'])}
      actions={
        isAdmin && (
          <HeaderButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigate('HouseEditor')}
          />
        )
      }
    >
      <InviteCodeCard />
      <MemberList />
      <HouseDetails />
      <Group label={t('houses.info.ledger')}>
        {isAdmin && (
          <Row
            icon="download-outline"
            title={t('houses.info.import')}
            onPress={() => navigate('Import')}
          />
        )}
        <ExportRow />
      </Group>
      <Group tone="danger">
        <Row destructive icon="exit-outline" title={t('houses.leave.title')} onPress={leave} />
        {isAdmin && (
          <Row
            destructive
            icon="trash-outline"
            title={t('houses.deletion.title')}
            onPress={() => navigate('DeleteHouse')}
          />
        )}
      </Group>
      {leaving && <LeaveSheet onClose={() => setLeaving(false)} />}
    </Screen>
  );
}
