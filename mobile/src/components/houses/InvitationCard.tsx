import type { InvitePreview } from '@evenhouse/core/contracts/invites';
import { formatSignedMoney } from '@evenhouse/core/money/formatMoney';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { joinWithCode } from '../../api/housesApi';
import { currentLocale, t } from '../../locales';
import { errorMessage } from '../../services/errorMessage';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { useOpenHouse } from './useOpenHouse';

function wordsFor({ place, alreadyMember, currency }: InvitePreview): {
  message: string;
  label: string;
} {
  if (place) {
    const params = {
      name: place.displayName,
      amount: formatSignedMoney(place.netMinor, currency, currentLocale()),
    };
    return {
      message: t(alreadyMember ? 'houses.join.merge' : 'houses.join.claim', params),
      label: t('houses.join.claimSubmit', params),
    };
  }
  return alreadyMember
    ? { message: t('houses.join.alreadyIn'), label: t('houses.join.open') }
    : { message: t('houses.join.visible'), label: t('houses.join.submit') };
}

interface InvitationCardProps {
  code: string;
  preview: InvitePreview;
  /** They said yes before signing in. A claim is still asked, as it brings a balance with it. */
  accepted: boolean;
}

export function InvitationCard({ code, preview, accepted }: InvitationCardProps): ReactElement {
  const {
    mutate: join,
    isPending,
    error,
  } = useMutation({ mutationFn: () => joinWithCode({ code }), onSuccess: useOpenHouse() });
  const joinsAtOnce = accepted && !preview.place;
  useEffect(() => {
    if (joinsAtOnce) join();
  }, [joinsAtOnce, join]);

  const { message, label } = wordsFor(preview);
  return (
    <Card>
      <EmptyState
        icon="home"
        title={preview.houseName}
        message={message}
        action={{ label, loading: isPending, onPress: join }}
      />
      <Notice message={error && errorMessage(error)} />
    </Card>
  );
}
