import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { errorMessage } from '../../services/errorMessage';
import { useStyles, useTheme, type Theme } from '../../theme';
import { AddButton, type AddButtonProps } from './AddButton';
import { Divider } from './Divider';
import { listEntries, type ListEntry } from './listEntries';
import { NotLoaded, type QueryStatus } from './Loaded';
import { ListCell } from './ListCell';
import { LongList } from './LongList';
import { Notice } from './Notice';
import { useContentPadding } from './ScrollBody';
import { SectionLabel } from './SectionLabel';
import { usePullToRefresh } from './usePullToRefresh';

/** What `useApiList` or `useApiQuery` returns. */
interface ListQuery extends QueryStatus {
  data: unknown;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
  loadMore?: () => void;
  readAt?: (row: number) => void;
}

interface ScreenListProps<Item> {
  /** Gives the list its skeleton, error, pull to refresh and paging. */
  query: ListQuery;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Usually a `Row`: the list draws the card around a section's rows. */
  renderItem: (item: Item) => ReactElement;
  /** Neighbours with the same label share a card under it. */
  sectionOf?: (item: Item) => string;
  /** Each item draws a card of its own. */
  cards?: boolean;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Usually an `EmptyState`. */
  empty: ReactElement | null;
  add?: AddButtonProps;
  /** In place of refetching `query` alone. */
  onRefresh?: () => unknown;
}

// These lists are newest first: a new row must push the others down, not hide above them.
const STAY_AT_OFFSET = { disabled: true };

function NextPage({ query }: { query: ListQuery }): ReactElement | null {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
  }
  if (!query.isFetchNextPageError) return null;
  const retry = { label: t('common.retry'), onPress: () => query.fetchNextPage?.() };
  return <Notice message={errorMessage(query.error)} action={retry} />;
}

export function ScreenList<Item>({
  query,
  items,
  keyOf,
  renderItem,
  sectionOf,
  cards,
  header,
  footer,
  empty,
  add,
  onRefresh = query.refetch,
}: ScreenListProps<Item>): ReactElement {
  const styles = useStyles(createStyles);
  const padding = useContentPadding(!!add);
  const refreshControl = usePullToRefresh(onRefresh);
  const entries = useMemo(() => listEntries(items, keyOf, sectionOf), [items, keyOf, sectionOf]);

  const renderEntry = ({ item: entry }: { item: ListEntry<Item> }): ReactElement => {
    if (entry.type === 'label') {
      return (
        <View style={styles.label}>
          <SectionLabel label={entry.label} />
        </View>
      );
    }
    if (cards) return <View style={styles.ownCard}>{renderItem(entry.item)}</View>;
    return (
      <View style={[styles.slice, entry.first && styles.first, entry.last && styles.last]}>
        {!entry.first && <Divider />}
        {renderItem(entry.item)}
      </View>
    );
  };

  return (
    <>
      {add && <AddButton {...add} />}
      <LongList
        CellRendererComponent={ListCell}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        contentContainerStyle={padding}
        refreshControl={refreshControl}
        onViewableItemsChanged={({ viewableItems: [top] }) => top && query.readAt?.(top.item.row)}
        onEndReachedThreshold={1.5}
        onEndReached={query.loadMore}
        ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
        ListEmptyComponent={query.data === undefined ? <NotLoaded query={query} /> : empty}
        ListFooterComponent={
          <View style={styles.block}>
            <NextPage query={query} />
            {footer}
          </View>
        }
      />
    </>
  );
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    block: { gap: space.md, paddingBottom: space.lg },
    label: { paddingBottom: space.sm },
    ownCard: { paddingBottom: space.lg },
    slice: {
      overflow: 'hidden',
      backgroundColor: colors.card,
      borderColor: colors.cardBorder,
      borderLeftWidth: 1,
      borderRightWidth: 1,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      marginBottom: space.lg,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  });
