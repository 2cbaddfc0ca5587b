import {
  createPersonalInvite,
  revokePersonalInvite,
  type PersonalInvite,
} from '@evenhouse/core/contracts/invites';
import { useEffect, type ReactElement } from 'react';
import { useInvites } from '../../api/housesApi';
import { InviteLinkCard } from '../../components/houses/InviteLinkCard';
import { SendInviteForm } from '../../components/houses/SendInviteForm';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { toastError } from '../../components/ui/toast';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation, useParams } from '../../navigation';

export function PersonalInviteScreen(): ReactElement {
  const params = useParams<'PersonalInvite'>();
  const navigation = useAppNavigation();
  const { nameOf, memberOf } = useHouse();
  const invites = useInvites();
  const creation = useApiMutation(createPersonalInvite);
  const revocation = useApiMutation(revokePersonalInvite);
  const name = nameOf(params.userId);

  // Once the place is claimed or removed, there is nobody left to invite.
  const unclaimed = memberOf(params.userId)?.status === 'active';
  useEffect(() => {
    if (!unclaimed) navigation.popTo('HouseInfo');
  }, [unclaimed, navigation]);

  const content = ({ items }: { items: PersonalInvite[] }): ReactElement => {
    const invite = items.find(({ userId }) => userId === params.userId);
    if (!invite) {
      return (
        <Button
          label={t('houses.invite.personalCreate')}
          loading={creation.isPending}
          onPress={() => creation.mutateAsync({ params }).catch(toastError)}
        />
      );
    }
    return (
      <>
        <InviteLinkCard personal {...invite} />
        <SendInviteForm userId={invite.userId} />
        <Button
          variant="frosted"
          tone="danger"
          label={t('houses.invite.revoke')}
          loading={revocation.isPending}
          onPress={() => revocation.mutateAsync({ params }).catch(toastError)}
        />
      </>
    );
  };

  return (
    <Screen title={t('houses.invite.personalTitle', { name })}>
      <Notice tone="info" message={t('houses.invite.personal', { name })} />
      <Loaded query={invites}>{content}</Loaded>
    </Screen>
  );
}
