import type { ReactElement } from 'react';
import { InviteCodeCard, useCodeHasExpired } from '../../components/houses/InviteCodeCard';
import { InviteLinkCard } from '../../components/houses/InviteLinkCard';
import { SendInviteForm } from '../../components/houses/SendInviteForm';
import { Screen } from '../../components/ui/Screen';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';

export function InviteHousematesScreen(): ReactElement {
  const { house, isAdmin } = useHouse();
  const expired = useCodeHasExpired();
  return (
    <Screen title={t('houses.invite.title')}>
      {expired ? (
        <InviteCodeCard />
      ) : (
        <InviteLinkCard code={house.inviteCode} expiresAt={house.inviteCodeExpiresAt} />
      )}
      {isAdmin && !expired && <SendInviteForm />}
    </Screen>
  );
}
