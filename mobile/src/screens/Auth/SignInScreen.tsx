import { signIn } from '@evenhouse/core/contracts/auth';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { signInWithCode, signInWithPassword, type SentCode } from '../../api/authApi';
import { CodeStep } from '../../components/auth/CodeStep';
import { EmailField, PasswordField } from '../../components/auth/credentialFields';
import { ProviderButtons } from '../../components/auth/ProviderButtons';
import { Welcome } from '../../components/auth/Welcome';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useForm } from '../../hooks/useForm';
import { useNextField } from '../../hooks/useNextField';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { space } from '../../theme';

export function SignInScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [sent, setSent] = useState<SentCode>();
  const [passwordRef, toPassword] = useNextField();
  const form = useForm({
    initial: { email: '', password: '' },
    schema: signIn.body,
    onSubmit: signInWithPassword,
  });
  const typed = form.values.email ? { email: form.values.email } : undefined;

  if (sent)
    return (
      <CodeStep sent={sent} onAnswer={signInWithCode} onStartOver={() => setSent(undefined)} />
    );

  return (
    <Screen>
      <View style={styles.column}>
        <Welcome />
        <Card style={styles.card}>
          <EmailField {...toPassword} {...form.field('email')} />
          <PasswordField
            ref={passwordRef}
            enterKeyHint="go"
            onSubmitEditing={form.submit}
            {...form.field('password')}
          />
          <Notice message={form.error} />
          <View>
            <Button label={t('auth.signIn')} loading={form.submitting} onPress={form.submit} />
            <Button
              compact
              variant="plain"
              label={t('auth.forgot')}
              onPress={() => navigation.navigate('PasswordReset', typed)}
            />
          </View>
        </Card>
        <Button
          variant="frosted"
          label={t('auth.createAccount')}
          onPress={() => navigation.navigate('SignUp', typed)}
        />
        <ProviderButtons onCodeSent={setSent} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.md, paddingTop: space.lg },
  card: { marginTop: space.sm, paddingBottom: space.xs },
});
