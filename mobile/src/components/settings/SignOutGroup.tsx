import { useState, type ReactElement } from 'react';
import { endEverySession, endThisSession } from '../../api/authApi';
import { t } from '../../locales';
import { useUnsentCount } from '../../stores/outbox';
import { confirm } from '../ui/confirm';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { toastError } from '../ui/toast';

function confirmLosing(count: number): Promise<boolean> {
  return confirm({
    title: t('settings.signOut.unsentTitle', { count }),
    message: t('settings.signOut.unsentMessage'),
    confirmLabel: t('settings.signOut.anyway'),
    cancelLabel: t('settings.signOut.stay'),
    destructive: true,
  });
}

export function SignOutGroup(): ReactElement {
  const unsent = useUnsentCount();
  const [busy, setBusy] = useState(false);

  const signOut = async (end: () => Promise<void>): Promise<void> => {
    if (unsent > 0 && !(await confirmLosing(unsent))) return;
    setBusy(true);
    await end().catch(toastError);
    setBusy(false);
  };

  const signOutEverywhere = async (): Promise<void> => {
    const confirmed = await confirm({
      title: t('settings.signOut.everywhereTitle'),
      message: t('settings.signOut.everywhereMessage'),
      confirmLabel: t('settings.signOut.everywhere'),
    });
    if (confirmed) await signOut(endEverySession);
  };

  return (
    <Group>
      <Row
        icon="log-out-outline"
        tone="neutral"
        title={t('settings.signOut.here')}
        trailing={null}
        disabled={busy}
        onPress={() => signOut(endThisSession)}
      />
      <Row
        icon="globe-outline"
        tone="neutral"
        title={t('settings.signOut.everywhere')}
        subtitle={t('settings.signOut.everywhereHint')}
        trailing={null}
        disabled={busy}
        onPress={signOutEverywhere}
      />
    </Group>
  );
}
