import { requestReset } from '@evenhouse/core/contracts/auth';
import { useState, type ReactElement } from 'react';
import { sendResetCode, type SentCode } from '../../api/authApi';
import { EmailField } from '../../components/auth/credentialFields';
import { ResetForm } from '../../components/auth/ResetForm';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { Label } from '../../components/ui/Label';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useForm } from '../../hooks/useForm';
import { t } from '../../locales';
import { useParams } from '../../navigation';

export function PasswordResetScreen(): ReactElement {
  const [sent, setSent] = useState<SentCode>();
  const send = ({ email }: { email: string }): Promise<void> => sendResetCode(email).then(setSent);
  const form = useForm({
    initial: { email: useParams<'PasswordReset'>()?.email ?? '' },
    schema: requestReset.body,
    onSubmit: send,
  });

  if (sent) {
    return (
      <Screen title={t('auth.reset.title')}>
        <ResetForm sent={sent} onResend={() => send(sent)} />
        <Button
          variant="plain"
          label={t('auth.code.otherAddress')}
          onPress={() => setSent(undefined)}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('auth.reset.title')}>
      <Group form>
        <Label>{t('auth.reset.intro')}</Label>
        <EmailField
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={form.submit}
          {...form.field('email')}
        />
      </Group>
      <Notice message={form.error} />
      <Button label={t('auth.reset.send')} loading={form.submitting} onPress={form.submit} />
    </Screen>
  );
}
