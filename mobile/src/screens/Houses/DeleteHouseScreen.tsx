import { getBalances, type Net } from '@evenhouse/core/contracts/balances';
import { deleteHouse } from '@evenhouse/core/contracts/houses';
import { isLastAccount } from '@evenhouse/core/houses/membership';
import type { ReactElement } from 'react';
import { closeHouse } from '../../api/housesApi';
import { ExportRow } from '../../components/houses/ExportRow';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { Loaded } from '../../components/ui/Loaded';
import { MemberAvatar } from '../../components/ui/MemberAvatar';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { toast } from '../../components/ui/toast';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useForm } from '../../hooks/useForm';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';

function OpenBalances({ nets }: { nets: Net[] }): ReactElement {
  const { nameOf, money } = useHouse();
  const open = nets.filter(({ netMinor }) => netMinor !== 0);
  if (open.length === 0) return <Notice tone="brand" message={t('houses.deletion.allSettled')} />;
  return (
    <Group label={t('houses.deletion.openBalances')}>
      {open.map(({ userId, netMinor }) => (
        <Row
          key={userId}
          leading={<MemberAvatar userId={userId} size={32} />}
          title={nameOf(userId)}
          value={money(Math.abs(netMinor))}
          valueCaption={t(netMinor < 0 ? 'houses.deletion.owes' : 'houses.deletion.isOwed')}
          valueTone={netMinor < 0 ? 'danger' : 'brand'}
        />
      ))}
    </Group>
  );
}

export function DeleteHouseScreen(): ReactElement {
  const { house, members, me } = useHouse();
  const balances = useApiQuery(getBalances);
  const named = { house: house.name };
  const form = useForm({
    initial: { name: '' },
    schema: deleteHouse.body,
    onSubmit: async (body) => {
      await closeHouse(house.id, body);
      toast({ message: t('houses.deletion.done', named) });
    },
  });

  return (
    <Screen title={t('houses.deletion.title')}>
      {isLastAccount(members, me.userId) && (
        <Notice tone="info" message={t('errors.last_account')} />
      )}
      <Notice tone="warning" message={t('houses.deletion.warning', named)} />
      <Loaded query={balances}>{({ nets }) => <OpenBalances nets={nets} />}</Loaded>
      <Group>
        <ExportRow />
      </Group>
      <Group form>
        <TextField
          label={t('houses.deletion.typeName', named)}
          autoCorrect={false}
          autoComplete="off"
          {...form.field('name')}
        />
        <Notice message={form.error} />
        <Button
          tone="danger"
          label={t('houses.deletion.submit')}
          loading={form.submitting}
          onPress={form.submit}
        />
      </Group>
    </Screen>
  );
}
