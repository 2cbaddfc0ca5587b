import { createAbsence } from '@evenhouse/core/contracts/absences';
import { useState, type ReactElement } from 'react';
import { newClientId } from '../../api/client';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useForm, type Form } from '../../hooks/useForm';
import { useHouse } from '../../hooks/useHouse';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../locales';
import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { Group } from '../ui/Group';
import { MemberPicker } from '../ui/MemberPicker';
import { Notice } from '../ui/Notice';
import { toast } from '../ui/toast';

export function AwayForm(): ReactElement {
  const { me, isAdmin, today } = useHouse();
  const creating = useApiMutation(createAbsence);
  const [clientId, setClientId] = useState(newClientId);

  const initial = { userId: me.userId, firstDay: today, lastDay: today };
  const form: Form<typeof initial> = useForm({
    initial,
    schema: createAbsence.body,
    toInput: (values) => ({ ...values, clientId }),
    onSubmit: async (body) => {
      await creating.mutateAsync({ body });
      setClientId(newClientId());
      form.reset();
      toast({ message: t('chores.away.added') });
    },
  });
  useLeaveGuard(form.dirty);

  // Away dates have no edit, so other values after a lost reply must count as another entry.
  const change = (changes: Partial<typeof initial>): void => {
    form.set(changes);
    setClientId(newClientId());
  };
  const { firstDay, lastDay } = form.values;

  return (
    <Group form note={t('chores.away.intro')}>
      {isAdmin && (
        <MemberPicker
          label={t('chores.away.who')}
          {...form.field('userId')}
          onChange={(userId) => change({ userId })}
        />
      )}
      <DateField
        label={t('chores.away.firstDay')}
        {...form.field('firstDay')}
        onChange={(day) => change({ firstDay: day, lastDay: day > lastDay ? day : lastDay })}
      />
      <DateField
        label={t('chores.away.lastDay')}
        min={firstDay}
        {...form.field('lastDay')}
        onChange={(day) => change({ lastDay: day })}
      />
      <Notice message={form.error} />
      <Button
        icon="airplane-outline"
        label={t('chores.away.add')}
        loading={form.submitting}
        onPress={form.submit}
      />
    </Group>
  );
}
