import { resetPassword } from '@evenhouse/core/contracts/auth';
import type { ReactElement } from 'react';
import { signInWithNewPassword, type SentCode } from '../../api/authApi';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNextField } from '../../hooks/useNextField';
import { t } from '../../locales';
import { Button } from '../ui/Button';
import { Group } from '../ui/Group';
import { Notice } from '../ui/Notice';
import { NewPasswordField } from './credentialFields';
import { MailedCodeField } from './MailedCodeField';

interface ResetFormProps {
  sent: SentCode;
  onResend: () => Promise<unknown>;
}

export function ResetForm({ sent, onResend }: ResetFormProps): ReactElement {
  const [passwordRef] = useNextField();
  const form = useForm({
    initial: { code: '', password: '' },
    schema: resetPassword.body,
    toInput: (values) => ({ ...values, challengeId: sent.challengeId }),
    onSubmit: signInWithNewPassword,
  });
  useLeaveGuard(form.dirty);
  return (
    <>
      <Group form note={t('auth.reset.note')}>
        <MailedCodeField
          email={sent.email}
          onResend={onResend}
          onComplete={() => passwordRef.current?.focus()}
          {...form.field('code')}
        />
        <NewPasswordField
          ref={passwordRef}
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
      </Group>
      <Notice message={form.error} />
      <Button label={t('auth.reset.save')} loading={form.submitting} onPress={form.submit} />
    </>
  );
}
