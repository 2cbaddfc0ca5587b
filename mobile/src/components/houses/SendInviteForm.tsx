import { mailInvite, textInvite } from '@evenhouse/core/contracts/invites';
import { useState, type ReactElement } from 'react';
import { useInvites } from '../../api/housesApi';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useForm } from '../../hooks/useForm';
import { t } from '../../locales';
import { EmailField } from '../auth/credentialFields';
import { Button } from '../ui/Button';
import { Group } from '../ui/Group';
import { Notice } from '../ui/Notice';
import { Segmented } from '../ui/Segmented';
import { TextField } from '../ui/TextField';
import { toast } from '../ui/toast';

const CHANNELS = ['email', 'sms'] as const;

/** For admins. With `userId` it sends that member's personal invite. */
export function SendInviteForm({ userId }: { userId?: string }): ReactElement {
  const canSendSms = useInvites().data?.canSendSms;
  const [channel, setChannel] = useState<(typeof CHANNELS)[number]>('email');
  const mail = useApiMutation(mailInvite);
  const text = useApiMutation(textInvite);
  const form = useForm({
    initial: { email: '', phone: '' },
    schema: channel === 'email' ? mailInvite.body : textInvite.body,
    toInput: (values) => ({ ...values, userId }),
    onSubmit: async (body): Promise<void> => {
      await ('email' in body ? mail.mutateAsync({ body }) : text.mutateAsync({ body }));
      toast({
        message: t('houses.invite.sent', { recipient: 'email' in body ? body.email : body.phone }),
      });
      form.reset();
    },
  });
  const input = {
    autoComplete: 'off',
    enterKeyHint: 'send',
    onSubmitEditing: form.submit,
  } as const;

  return (
    <Group form label={t('houses.invite.sendLabel')}>
      {canSendSms && (
        <Segmented
          hideLabel
          label={t('houses.invite.via')}
          options={CHANNELS.map((value) => ({ value, label: t(`houses.invite.${value}`) }))}
          value={channel}
          onChange={setChannel}
        />
      )}
      {channel === 'email' ? (
        <EmailField {...input} {...form.field('email')} />
      ) : (
        <TextField
          label={t('houses.invite.phone')}
          inputMode="tel"
          {...input}
          {...form.field('phone')}
        />
      )}
      <Notice message={form.error} />
      <Button
        variant="tinted"
        icon="paper-plane-outline"
        label={t('houses.invite.send')}
        loading={form.submitting}
        onPress={form.submit}
      />
    </Group>
  );
}
