import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { chatRows } from '../../components/chat/chatRows';
import { ChatSkeleton } from '../../components/chat/ChatSkeleton';
import { Composer } from '../../components/chat/Composer';
import { MessageList } from '../../components/chat/MessageList';
import { TypingLine } from '../../components/chat/TypingLine';
import { useThread } from '../../components/chat/useThread';
import { useUnread } from '../../components/chat/useUnread';
import { TabScreen } from '../../components/home/TabScreen';
import { EmptyState } from '../../components/ui/EmptyState';
import { Loaded } from '../../components/ui/Loaded';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useOutboxItems } from '../../stores/outbox';
import { space } from '../../theme';

export function ChatScreen(): ReactElement {
  const { house } = useHouse();
  const { latest, messages, older } = useThread(house.id);
  const unsent = useOutboxItems('message');
  const [isAtLatest, setAtLatest] = useState(true);
  const unread = useUnread(house.id, isAtLatest);
  const rows = useMemo(
    () => chatRows(messages, unsent, unread.firstId),
    [messages, unsent, unread.firstId],
  );

  return (
    <TabScreen title={t('common.tabs.Chat')}>
      {rows.length > 0 ? (
        <MessageList
          rows={rows}
          older={older}
          unreadCount={unread.count}
          isAtLatest={isAtLatest}
          onAtLatest={setAtLatest}
        />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.blank}>
          <Loaded query={latest} skeleton={<ChatSkeleton />}>
            {() => (
              <EmptyState
                icon="chatbubbles-outline"
                title={t('chat.emptyTitle')}
                message={t('chat.emptyMessage')}
              />
            )}
          </Loaded>
        </ScrollView>
      )}
      <TypingLine />
      <Composer />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  blank: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg },
});
