import { updateMe } from '@evenhouse/core/contracts/me';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../hooks/useApiMutation';
import { t } from '../../locales';
import { useSession } from '../../stores/session';
import { toastError } from '../ui/toast';
import { ToggleRow } from '../ui/ToggleRow';

export function EmailRemindersRow(): ReactElement | null {
  const { user, setUser } = useSession();
  const update = useApiMutation(updateMe);
  if (!user?.email) return null;

  const asked = update.isPending ? update.variables?.body?.emailReminders : undefined;
  return (
    <ToggleRow
      icon="mail-outline"
      title={t('reminders.byEmail')}
      subtitle={t('reminders.byEmailHint')}
      value={asked ?? user.emailReminders}
      onChange={(emailReminders) =>
        update.mutateAsync({ body: { emailReminders } }).then(setUser, toastError)
      }
    />
  );
}
