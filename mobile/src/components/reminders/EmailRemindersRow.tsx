import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { saveProfile } from '../../api/meApi';
import { t } from '../../locales';
import { useSession } from '../../stores/session';
import { toastError } from '../ui/toast';
import { ToggleRow } from '../ui/ToggleRow';

export function EmailRemindersRow(): ReactElement {
  const wanted = useSession(({ user }) => user?.emailReminders ?? false);
  const saving = useMutation({
    mutationFn: (emailReminders: boolean) => saveProfile({ emailReminders }),
    onError: toastError,
  });
  return (
    <ToggleRow
      icon="mail-outline"
      title={t('reminders.byEmail')}
      subtitle={t('reminders.byEmailHint')}
      value={saving.isPending ? saving.variables : wanted}
      onChange={(value) => saving.mutate(value)}
    />
  );
}
