import { signUp } from '@evenhouse/core/contracts/auth';
import { useState, type ReactElement } from 'react';
import { sendSignUpCode, signInWithCode, type SentCode } from '../../api/authApi';
import { CodeStep } from '../../components/auth/CodeStep';
import { EmailField, NameField, NewPasswordField } from '../../components/auth/credentialFields';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNextField } from '../../hooks/useNextField';
import { t } from '../../locales';
import { useAppNavigation, useParams } from '../../navigation';

export function SignUpScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [sent, setSent] = useState<SentCode>();
  const [emailRef, toEmail] = useNextField();
  const [passwordRef, toPassword] = useNextField();
  const form = useForm({
    initial: { displayName: '', email: useParams<'SignUp'>()?.email ?? '', password: '' },
    schema: signUp.body,
    onSubmit: (details) => sendSignUpCode(details).then(setSent),
  });
  useLeaveGuard(form.dirty);

  if (sent) {
    return (
      <CodeStep
        sent={sent}
        onAnswer={signInWithCode}
        onResend={() => sendSignUpCode({ ...form.values, email: sent.email }).then(setSent)}
        onStartOver={() => setSent(undefined)}
      />
    );
  }

  return (
    <Screen title={t('auth.createAccount')}>
      <Group form>
        <NameField autoFocus {...toEmail} {...form.field('displayName')} />
        <EmailField ref={emailRef} {...toPassword} {...form.field('email')} />
        <NewPasswordField
          ref={passwordRef}
          label={t('auth.password')}
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
      </Group>
      <Notice message={form.error} />
      <Button label={t('auth.continue')} loading={form.submitting} onPress={form.submit} />
      <Button
        compact
        variant="plain"
        icon="shield-checkmark-outline"
        label={t('auth.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}
