import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { useStyles, type Theme } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { ListCell } from '../ui/ListCell';
import { LongList } from '../ui/LongList';
import type { ChatEntry, ChatRow } from './chatRows';
import { HistoryEdge } from './HistoryEdge';
import { MessageOptions } from './MessageOptions';
import { MessageRow } from './MessageRow';
import { useFollowLatest } from './useFollowLatest';
import type { OlderMessages } from './useThread';

const HOLD_PLACE = { startRenderingFromBottom: true };

interface MessageListProps {
  rows: ChatRow[];
  older: OlderMessages;
  unreadCount: number;
  isAtLatest: boolean;
  onAtLatest: (isAtLatest: boolean) => void;
}

export function MessageList({
  rows,
  older,
  unreadCount,
  isAtLatest,
  onAtLatest,
}: MessageListProps): ReactElement {
  const styles = useStyles(createStyles);
  const list = useRef<FlashListRef<ChatRow>>(null);
  const [chosen, setChosen] = useState<ChatEntry>();
  const renderRow = useCallback(
    ({ item }: { item: ChatRow }) => <MessageRow row={item} onOptions={setChosen} />,
    [],
  );

  const latest = rows.at(-1);
  const { goToLatest, keepUp, onScroll } = useFollowLatest(list, latest?.key, onAtLatest);
  const justWritten = latest?.entry.unsent && latest.key;
  useEffect(() => {
    if (justWritten) goToLatest();
  }, [justWritten, goToLatest]);

  return (
    <View style={styles.frame} onLayout={keepUp}>
      <LongList
        CellRendererComponent={ListCell}
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.entry.photoUrl ? 'photo' : 'text')}
        role="region"
        aria-label={t('chat.messages')}
        tabIndex={0}
        maintainVisibleContentPosition={HOLD_PLACE}
        onStartReached={older.load}
        onStartReachedThreshold={1}
        onScroll={onScroll}
        onContentSizeChange={keepUp}
        // On the web any scroll counts as a drag, and a new message would take the focus away.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={<HistoryEdge {...older} />}
      />
      {!isAtLatest && (
        <View style={styles.toLatest}>
          <IconButton
            icon="chevron-down"
            tone="brand"
            label={t('chat.toLatest')}
            badge={unreadCount}
            onPress={goToLatest}
          />
        </View>
      )}
      {chosen && <MessageOptions entry={chosen} onClose={() => setChosen(undefined)} />}
    </View>
  );
}

const createStyles = ({ colors, gutter, radius, shadow, space }: Theme) =>
  StyleSheet.create({
    frame: {
      flex: 1,
      marginTop: space.xs,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.divider,
    },
    content: { paddingHorizontal: gutter - space.sm },
    toLatest: {
      position: 'absolute',
      right: gutter - space.sm,
      bottom: space.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.surface,
      boxShadow: shadow.floating,
    },
  });
