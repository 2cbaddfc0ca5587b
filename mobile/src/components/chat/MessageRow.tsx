import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { space } from '../../theme';
import { Label } from '../ui/Label';
import { MemberAvatar } from '../ui/MemberAvatar';
import { PendingState } from '../sync/PendingState';
import { Bubble } from './Bubble';
import type { ChatEntry, ChatRow } from './chatRows';
import { DaySeparator, UnreadSeparator } from './Separators';
import { reopenUnsent } from './draft';

const AVATAR_SIZE = 30;
const AVATAR_SPACE = AVATAR_SIZE + space.sm;

interface MessageRowProps {
  row: ChatRow;
  onOptions: (entry: ChatEntry) => void;
}

export function MessageRow({ row, onOptions }: MessageRowProps): ReactElement {
  const { me, nameOf } = useHouse();
  const { entry, day, isFirstUnread, startsGroup } = row;
  const { senderId, unsent } = entry;
  const isMine = senderId === me.userId;
  const showsSender = startsGroup && !isMine;
  return (
    <>
      {day ? <DaySeparator day={day} /> : null}
      {isFirstUnread && <UnreadSeparator />}
      <View style={[styles.message, startsGroup && styles.firstOfGroup, !isMine && styles.theirs]}>
        {showsSender && (
          <Label variant="caption" tone="muted" numberOfLines={1} style={styles.sender}>
            {nameOf(senderId)}
          </Label>
        )}
        <View style={isMine ? styles.fromRight : styles.fromLeft}>
          {showsSender && (
            <View style={styles.avatar}>
              <MemberAvatar userId={senderId} size={AVATAR_SIZE} />
            </View>
          )}
          <Bubble entry={entry} isMine={isMine} onOptions={() => onOptions(entry)} />
        </View>
        {unsent && (
          <View style={styles.state}>
            <PendingState item={unsent} onEdit={() => reopenUnsent(unsent)} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { gap: 3, paddingTop: 3 },
  firstOfGroup: { paddingTop: space.md },
  theirs: { paddingLeft: AVATAR_SPACE },
  sender: { paddingLeft: space.xs, fontWeight: '700' },
  fromLeft: { flexDirection: 'row' },
  fromRight: { flexDirection: 'row-reverse' },
  avatar: { position: 'absolute', top: 0, left: -AVATAR_SPACE },
  state: { alignItems: 'flex-end' },
});
