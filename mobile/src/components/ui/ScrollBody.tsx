import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { size, space, useTheme } from '../../theme';
import { AddButton, type AddButtonProps } from './AddButton';
import { useBottomSpace } from './bottomSpace';
import { usePullToRefresh } from './usePullToRefresh';

/** Padding that lets the last of a screen's content scroll clear of whatever floats over it. */
export function useContentPadding(hasAddButton: boolean): ViewStyle {
  return {
    paddingHorizontal: useTheme().gutter,
    paddingTop: space.sm,
    paddingBottom: useBottomSpace() + space.xl + (hasAddButton ? size.addButton : 0),
  };
}

export interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: () => unknown;
  add?: AddButtonProps;
  scrollRef?: Ref<ScrollView>;
}

/** A screen's scrolling content, with gutters and gaps between its sections. */
export function ScrollBody({ children, onRefresh, add, scrollRef }: ScrollBodyProps): ReactElement {
  const padding = useContentPadding(!!add);
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <>
      {add && <AddButton {...add} />}
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, padding]}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space.lg } });
