import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHomeBarSpace } from '../../hooks/useHomeBarSpace';
import { space, useStyles, type Theme } from '../../theme';
import { ModalLayer } from '../ui/ModalLayer';
import { Overlays } from '../ui/Overlays';

interface DragSheetProps {
  label: string;
  /** Stays in view while the content scrolls. */
  header: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

// The library's own background and handle announce themselves as sliders, in English.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles(createStyles).background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles(createStyles).handle} />;
}

/** A sheet that is swiped away. The modal around it brings Escape, Android's back and keyboard room. */
export function DragSheet({ label, header, children, onClose }: DragSheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const paddingTop = useSafeAreaInsets().top + space.sm;
  const paddingBottom = useHomeBarSpace() + space.xl;
  return (
    <ModalLayer label={label} onClose={onClose} style={{ paddingTop }}>
      <GestureHandlerRootView style={styles.column}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <BottomSheet
          enablePanDownToClose
          // Room for over-dragging is overflow, which a browser scrolls to when focus moves in.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          onClose={onClose}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={Background}
          handleComponent={Handle}
        >
          <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
            <View style={styles.header}>{header}</View>
            <View style={[styles.content, { paddingBottom }]}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
      <Overlays />
    </ModalLayer>
  );
}

const createStyles = ({ colors, gutter, radius, size }: Theme) =>
  StyleSheet.create({
    column: { flex: 1, width: '100%', maxWidth: size.column },
    background: {
      borderTopLeftRadius: 28,
      borderTopRightRadius: 28,
      backgroundColor: colors.backdrop[1],
    },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginVertical: 10,
      borderRadius: radius.pill,
      backgroundColor: colors.inputBorder,
    },
    header: {
      paddingHorizontal: gutter,
      paddingBottom: space.md,
      backgroundColor: colors.backdrop[1],
    },
    content: { gap: space.md, paddingHorizontal: gutter },
  });
