import type { Member } from '@evenhouse/core/contracts/member';
import { useState, type ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { errorMessage } from '../../services/errorMessage';
import { NameSheet } from '../settings/NameSheet';
import { Group } from '../ui/Group';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { useMemberActions } from './useMemberActions';

/** What an admin can do about one member. */
export function MemberSheet({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const { activeMembers, me } = useHouse();
  const actions = useMemberActions(member);
  const [renaming, setRenaming] = useState(false);
  const [error, setError] = useState<string>();

  const { userId, displayName: name, nameOnly, role } = member;
  const hasOtherAdmin = activeMembers.some(
    (other) => other.userId !== userId && other.role === 'admin',
  );
  const run = (action: () => Promise<void>) => (): Promise<void> =>
    action().then(onClose, (failure: unknown) => setError(errorMessage(failure)));
  const open = (screen: 'Statement' | 'PersonalInvite') => (): void => {
    onClose();
    navigation.navigate(screen, { userId });
  };

  return (
    <Sheet title={name} onClose={onClose}>
      <Group>
        {nameOnly && (
          <Row
            icon="share-outline"
            title={t('houses.invite.personalTitle', { name })}
            onPress={open('PersonalInvite')}
          />
        )}
        {nameOnly && (
          <Row
            icon="create-outline"
            title={t('houses.members.rename')}
            onPress={() => setRenaming(true)}
          />
        )}
        <Row
          icon="list-outline"
          tone="info"
          title={t('houses.members.statement')}
          onPress={open('Statement')}
        />
        {!nameOnly && hasOtherAdmin && (
          <Row
            icon="ribbon-outline"
            title={t(role === 'admin' ? 'houses.members.demote' : 'houses.members.promote')}
            subtitle={t('houses.members.promoteHint')}
            trailing={null}
            onPress={run(actions.toggleAdmin)}
          />
        )}
      </Group>
      {userId !== me.userId && (
        <Group tone="danger">
          <Row
            destructive
            icon="person-remove-outline"
            title={t('houses.members.remove')}
            onPress={run(actions.remove)}
          />
        </Group>
      )}
      <Notice message={error} />
      {renaming && (
        <NameSheet
          title={t('houses.members.rename')}
          hint={t('houses.members.addHint')}
          name={name}
          onSave={actions.rename}
          onClose={() => setRenaming(false)}
        />
      )}
    </Sheet>
  );
}
