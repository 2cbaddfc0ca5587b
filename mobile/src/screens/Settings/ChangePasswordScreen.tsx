import { changePassword } from '@evenhouse/core/contracts/me';
import type { ReactElement } from 'react';
import { savePassword } from '../../api/meApi';
import { NewPasswordField } from '../../components/auth/credentialFields';
import { NO_PROOF, ProofField, readProof } from '../../components/settings/ProofField';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { toast } from '../../components/ui/toast';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../locales';
import { useSession } from '../../stores/session';

export function ChangePasswordScreen(): ReactElement {
  const hasPassword = useSession((session) => session.user?.hasPassword);
  const form = useForm({
    initial: { ...NO_PROOF, newPassword: '' },
    schema: changePassword.body,
    toInput: (values, tools) => ({ ...readProof(values, tools), newPassword: values.newPassword }),
    onSubmit: async (body): Promise<void> => {
      await savePassword(body);
      toast({ message: t('settings.password.saved') });
      leave();
    },
  });
  const leave = useLeaveGuard(form.dirty);

  return (
    <Screen
      title={t(hasPassword ? 'settings.password.change' : 'settings.password.set')}
      footer={
        <Button
          label={t('settings.password.save')}
          loading={form.submitting}
          onPress={form.submit}
        />
      }
    >
      <Group form note={t('settings.password.note')}>
        <ProofField form={form} />
        <NewPasswordField onSubmitEditing={form.submit} {...form.field('newPassword')} />
      </Group>
      <Notice message={form.error} />
    </Screen>
  );
}
