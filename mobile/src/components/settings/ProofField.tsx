import type { Proof } from '@evenhouse/core/contracts/me';
import { useState, type ReactElement } from 'react';
import { sendProofCode } from '../../api/meApi';
import type { Form, InputTools } from '../../hooks/useForm';
import { t } from '../../locales';
import { useSession } from '../../stores/session';
import { PasswordField } from '../auth/credentialFields';
import { MailedCodeField } from '../auth/MailedCodeField';
import { Button } from '../ui/Button';
import { Label } from '../ui/Label';
import { Notice } from '../ui/Notice';
import { toastError } from '../ui/toast';

/** The values that a form needs for a `ProofField`. */
export const NO_PROOF = { password: '', challengeId: '', code: '' };
type ProofValues = typeof NO_PROOF;

export function readProof(
  { password, challengeId, code }: ProofValues,
  { reject }: Pick<InputTools<ProofValues>, 'reject'>,
): Proof {
  if (useSession.getState().user?.hasPassword) return { password };
  if (!challengeId) reject('challengeId', t('settings.proof.needed'));
  return { challengeId, code };
}

/** Asks for the password, or for a mailed code if the account has none. */
export function ProofField({
  form,
}: {
  form: Pick<Form<ProofValues>, 'values' | 'set' | 'errors' | 'submit'>;
}): ReactElement | null {
  const user = useSession((session) => session.user);
  const [sending, setSending] = useState(false);
  const { values, errors, set } = form;
  if (!user) return null;

  if (user.hasPassword) {
    return (
      <PasswordField
        label={t('settings.proof.currentPassword')}
        value={values.password}
        error={errors.password}
        onChange={(password) => set({ password })}
        onSubmitEditing={form.submit}
      />
    );
  }

  const send = (): Promise<void> => sendProofCode().then(set);
  if (values.challengeId) {
    return (
      <MailedCodeField
        email={user.email}
        value={values.code}
        error={errors.code}
        onChange={(code) => set({ code })}
        onResend={send}
      />
    );
  }

  const sendFirst = async (): Promise<void> => {
    setSending(true);
    await send().catch(toastError);
    setSending(false);
  };
  return (
    <>
      <Label>{t('settings.proof.intro', { email: user.email })}</Label>
      <Button
        variant="tinted"
        icon="mail-outline"
        label={t('settings.proof.send')}
        loading={sending}
        onPress={sendFirst}
      />
      <Notice message={errors.challengeId} />
    </>
  );
}
