import { useEffect, useState, type ReactElement } from 'react';
import { isRefusal } from '../../api/client';
import { useInvitePreview } from '../../api/housesApi';
import { InvitationCard } from '../../components/houses/InvitationCard';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { toastError } from '../../components/ui/toast';
import { t } from '../../locales';
import { useAppNavigation, useParams } from '../../navigation';
import {
  forgetPendingInvite,
  keepInviteForSignIn,
  pendingInvite,
} from '../../stores/pendingInvite';
import { useSession } from '../../stores/session';

function ForVisitor({ code }: { code: string }): ReactElement {
  const navigation = useAppNavigation();
  const continueAt = (screen: 'SignUp' | 'SignIn') => (): Promise<void> =>
    keepInviteForSignIn(code).then(() => navigation.navigate(screen), toastError);
  return (
    <Card>
      <EmptyState
        icon="mail-open-outline"
        title={t('houses.join.signedOutTitle')}
        message={t('houses.join.signedOut')}
      />
      <Button label={t('houses.join.signUp')} onPress={continueAt('SignUp')} />
      <Button variant="tinted" label={t('houses.join.signIn')} onPress={continueAt('SignIn')} />
    </Card>
  );
}

function ForUser({ code }: { code: string }): ReactElement {
  const navigation = useAppNavigation();
  const invite = useInvitePreview(code);
  const [accepted, setAccepted] = useState(false);
  useEffect(() => {
    void pendingInvite().then((pending) => {
      if (pending === code) setAccepted(true);
      return forgetPendingInvite();
    });
  }, [code]);

  if (isRefusal(invite.error)) {
    return (
      <EmptyState
        icon="unlink-outline"
        tone="warning"
        title={t('houses.join.deadLink')}
        message={invite.error.message}
        action={{ label: t('houses.picker.join'), onPress: () => navigation.replace('JoinHouse') }}
      />
    );
  }
  return (
    <Loaded query={invite}>
      {(preview) => <InvitationCard code={code} preview={preview} accepted={accepted} />}
    </Loaded>
  );
}

/** Where an invite link leads. Opening a link never joins a house by itself. */
export function InvitationScreen(): ReactElement {
  const { code } = useParams<'Invitation'>();
  const signedIn = useSession((session) => session.user !== null);
  return (
    <Screen title={t('houses.join.title')}>
      {signedIn ? <ForUser key={code} code={code} /> : <ForVisitor code={code} />}
    </Screen>
  );
}
