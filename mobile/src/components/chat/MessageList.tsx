import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { t } from '../../locales';
import { useStyles, type Theme } from '../../theme';
import { IconButton } from '../ui/IconButton';
import type { ChatEntry, ChatRow } from './chatRows';
import { HistoryEdge } from './HistoryEdge';
import { MessageOptions } from './MessageOptions';
import { MessageRow } from './MessageRow';
import type { OlderMessages } from './useThread';

/** Within this share of a screen from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.25;
const HOLD_PLACE = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  rows: ChatRow[];
  older: OlderMessages;
  unreadCount: number;
  isAtLatest: boolean;
  onAtLatest: (isAtLatest: boolean) => void;
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + FOLLOW_THRESHOLD);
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

  const justWritten = rows.at(-1)?.entry.unsent && rows.at(-1)?.key;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  return (
    <View style={styles.fill}>
      <FlashList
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
        onScroll={({ nativeEvent }) => onAtLatest(isNearEnd(nativeEvent))}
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
            onPress={() => list.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
      {chosen && <MessageOptions entry={chosen} onClose={() => setChosen(undefined)} />}
    </View>
  );
}

const createStyles = ({ colors, gutter, radius, shadow, space }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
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
