import { inviteCodeBody } from '@evenhouse/core/contracts/invites';
import type { ReactElement } from 'react';
import { joinWithCode } from '../../api/housesApi';
import { useOpenHouse } from '../../components/houses/useOpenHouse';
import { Button } from '../../components/ui/Button';
import { CodeField } from '../../components/ui/CodeField';
import { Group } from '../../components/ui/Group';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useForm } from '../../hooks/useForm';
import { t } from '../../locales';

export function JoinHouseScreen(): ReactElement {
  const openHouse = useOpenHouse();
  const form = useForm({
    initial: { code: '' },
    schema: inviteCodeBody,
    onSubmit: (body) => joinWithCode(body).then(openHouse),
  });
  return (
    <Screen title={t('houses.picker.join')}>
      <Group form note={t('houses.join.visible')}>
        <CodeField
          letters
          autoFocus
          label={t('houses.invite.code')}
          hint={t('houses.picker.joinHint')}
          onComplete={form.submit}
          {...form.field('code')}
        />
      </Group>
      <Notice message={form.error} />
      <Button label={t('houses.join.submit')} loading={form.submitting} onPress={form.submit} />
    </Screen>
  );
}
