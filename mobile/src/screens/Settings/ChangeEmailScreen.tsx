import type { CodeAnswer } from '@evenhouse/core/contracts/auth';
import { requestEmailChange } from '@evenhouse/core/contracts/me';
import { useState, type ReactElement } from 'react';
import type { SentCode } from '../../api/authApi';
import { saveNewEmail, sendNewEmailCode } from '../../api/meApi';
import { CodeStep } from '../../components/auth/CodeStep';
import { EmailField } from '../../components/auth/credentialFields';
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

export function ChangeEmailScreen(): ReactElement {
  const currentEmail = useSession((session) => session.user?.email ?? '');
  const [sent, setSent] = useState<SentCode>();
  const form = useForm({
    initial: { ...NO_PROOF, email: '' },
    schema: requestEmailChange.body,
    toInput: (values, tools) => ({ ...readProof(values, tools), email: values.email }),
    onSubmit: (body) => sendNewEmailCode(body).then(setSent),
  });
  const leave = useLeaveGuard(form.dirty);

  if (sent) {
    const { email } = sent;
    const { password } = form.values;
    const finish = async (answer: CodeAnswer): Promise<void> => {
      await saveNewEmail(answer);
      toast({ message: t('settings.email.saved', { email }) });
      leave();
    };
    // A password can prove the account again, but a mailed proof has been used up.
    const resend = (): Promise<void> => sendNewEmailCode({ email, password }).then(setSent);
    const startOver = (): void => {
      form.set({ challengeId: '', code: '' });
      setSent(undefined);
    };
    return (
      <CodeStep
        sent={sent}
        onAnswer={finish}
        onResend={password ? resend : undefined}
        onStartOver={startOver}
      />
    );
  }

  return (
    <Screen
      title={t('settings.email.title')}
      footer={<Button label={t('auth.continue')} loading={form.submitting} onPress={form.submit} />}
    >
      <Group form note={t('settings.email.note', { email: currentEmail })}>
        <EmailField autoFocus label={t('settings.email.label')} {...form.field('email')} />
        <ProofField form={form} />
      </Group>
      <Notice message={form.error} />
    </Screen>
  );
}
