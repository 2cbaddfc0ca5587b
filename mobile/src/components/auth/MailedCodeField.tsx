import { CODE_MINUTES } from '@evenhouse/core/contracts/auth';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../locales';
import { Button } from '../ui/Button';
import { CodeField } from '../ui/CodeField';
import { Label } from '../ui/Label';
import { toast, toastError } from '../ui/toast';

interface MailedCodeFieldProps {
  email: string;
  value: string;
  onChange: (code: string) => void;
  error?: string;
  onComplete?: () => void;
  onResend?: () => Promise<unknown>;
}

/** Says where a code went, takes it, and offers a new one. */
export function MailedCodeField({ email, onResend, ...code }: MailedCodeFieldProps): ReactElement {
  const [sending, setSending] = useState(false);

  const resend = async (): Promise<void> => {
    setSending(true);
    try {
      await onResend?.();
      code.onChange('');
      toast({ message: t('auth.code.resent') });
    } catch (error) {
      toastError(error);
    }
    setSending(false);
  };

  return (
    <>
      <Label>{t('auth.code.sent', { email, minutes: CODE_MINUTES })}</Label>
      <CodeField autoFocus label={t('auth.code.label')} {...code} />
      {onResend && (
        <Button
          compact
          variant="plain"
          icon="refresh"
          label={t('auth.code.resend')}
          loading={sending}
          onPress={resend}
          style={styles.resend}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ resend: { alignSelf: 'center' } });
