import { MAX_ACTIVE_MEMBERS, type Member } from '@evenhouse/core/contracts/member';
import { addMember } from '@evenhouse/core/contracts/members';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { newClientId } from '../../api/client';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { space } from '../../theme';
import { NameSheet } from '../settings/NameSheet';
import { Badge } from '../ui/Badge';
import { Group } from '../ui/Group';
import { MemberAvatar } from '../ui/MemberAvatar';
import { Row } from '../ui/Row';
import { MemberSheet } from './MemberSheet';

export function MemberList(): ReactElement {
  const navigation = useAppNavigation();
  const { members, activeMembers, me, isAdmin } = useHouse();
  const [chosenId, setChosenId] = useState<string>();
  // Set while the sheet for a new member is open.
  const [clientId, setClientId] = useState<string>();
  const adding = useApiMutation(addMember);

  const chosen = activeMembers.find(({ userId }) => userId === chosenId);
  const former = members.filter(({ status }) => status !== 'active');
  const count = activeMembers.length;

  const memberRow = ({ userId, displayName, role, nameOnly, status }: Member): ReactElement => (
    <Row
      key={userId}
      leading={<MemberAvatar userId={userId} />}
      title={displayName}
      onPress={() =>
        isAdmin && status === 'active'
          ? setChosenId(userId)
          : navigation.navigate('Statement', { userId })
      }
    >
      <View style={styles.badges}>
        {userId === me.userId && <Badge tone="info" label={t('common.you')} />}
        {role === 'admin' && <Badge label={t('houses.members.admin')} />}
        {nameOnly && status === 'active' && (
          <Badge tone="neutral" label={t('houses.members.nameOnly')} />
        )}
      </View>
    </Row>
  );

  return (
    <>
      <Group label={t('houses.members.label', { number: count, limit: MAX_ACTIVE_MEMBERS })}>
        {activeMembers.map(memberRow)}
        {isAdmin && count < MAX_ACTIVE_MEMBERS && (
          <Row
            icon="person-add-outline"
            title={t('houses.members.add')}
            onPress={() => setClientId(newClientId())}
          />
        )}
      </Group>
      {former.length > 0 && (
        <Group label={t('houses.members.former')}>{former.map(memberRow)}</Group>
      )}
      {chosen && isAdmin && <MemberSheet member={chosen} onClose={() => setChosenId(undefined)} />}
      {!!clientId && (
        <NameSheet
          title={t('houses.members.add')}
          hint={t('houses.members.addHint')}
          onSave={(name) => adding.mutateAsync({ body: { ...name, clientId } })}
          onClose={() => setClientId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
