import { MIN_PASSWORD_LENGTH } from '@evenhouse/core/contracts/auth';
import { useState, type ReactElement } from 'react';
import { t } from '../../locales';
import { IconButton } from '../ui/IconButton';
import { TextField, type TextFieldProps } from '../ui/TextField';

type CredentialProps = Omit<TextFieldProps, 'label'> & { label?: string };

export function NameField(props: CredentialProps): ReactElement {
  return (
    <TextField
      label={t('auth.name')}
      hint={t('auth.nameHint')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField(props: CredentialProps): ReactElement {
  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props: CredentialProps): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label={t('auth.password')}
      secureTextEntry={!shown}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'auth.hideTyping' : 'auth.showTyping')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField(props: CredentialProps): ReactElement {
  return (
    <PasswordField
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      enterKeyHint="go"
      {...props}
    />
  );
}
