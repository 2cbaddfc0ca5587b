import {
  getOwnPaymentDetails,
  paymentDetailsInputSchema,
  saveOwnPaymentDetails,
  type PaymentDetails,
} from '@evenhouse/core/contracts/paymentDetails';
import { spacedIban } from '@evenhouse/core/ledger/sepaQr';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { NotLoaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { toast } from '../../components/ui/toast';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../locales';

function PaymentDetailsForm({ saved }: { saved: PaymentDetails }): ReactElement {
  const saving = useApiMutation(saveOwnPaymentDetails);
  const form = useForm({
    initial: {
      iban: spacedIban(saved.iban),
      accountHolder: saved.accountHolder ?? '',
      note: saved.note ?? '',
    },
    schema: paymentDetailsInputSchema,
    onSubmit: async (body): Promise<void> => {
      await saving.mutateAsync({ body });
      toast({ message: t('balances.details.saved') });
      leave();
    },
  });
  const leave = useLeaveGuard(form.dirty);

  return (
    <Screen
      title={t('balances.details.title')}
      footer={<Button label={t('common.save')} loading={form.submitting} onPress={form.submit} />}
    >
      <Notice message={form.error} />
      <Group form note={t('balances.details.privacy')}>
        <TextField
          label={t('balances.details.iban')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('iban')}
        />
        <TextField
          label={t('balances.details.accountHolder')}
          autoComplete="name"
          {...form.field('accountHolder')}
        />
        <TextField
          multiline
          label={t('balances.details.note')}
          placeholder={t('balances.details.notePlaceholder')}
          {...form.field('note')}
        />
      </Group>
    </Screen>
  );
}

export function PaymentDetailsScreen(): ReactElement {
  const query = useApiQuery(getOwnPaymentDetails);
  if (query.data) return <PaymentDetailsForm saved={query.data} />;
  return (
    <Screen title={t('balances.details.title')}>
      <NotLoaded query={query} />
    </Screen>
  );
}
