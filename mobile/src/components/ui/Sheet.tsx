import type { ReactElement, ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHomeBarSpace } from '../../hooks/useHomeBarSpace';
import { useSpring } from '../../hooks/useSpring';
import { t } from '../../locales';
import { space, useStyles, type Theme } from '../../theme';
import { IconButton } from './IconButton';
import { Label } from './Label';
import { ModalLayer } from './ModalLayer';
import { Overlays } from './Overlays';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the content: the sheet's main button. */
  footer?: ReactNode;
  /** `false` makes the sheet tall, and leaves scrolling to a list inside it. */
  scroll?: boolean;
}

/** Open for as long as it is mounted: `{open && <Sheet … />}`. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  scroll = true,
}: SheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const paddingTop = useSafeAreaInsets().top + space.xl;
  const paddingBottom = useHomeBarSpace() + space.lg;
  const translateY = useSpring(0, 120);
  return (
    <ModalLayer label={title} onClose={onClose} style={[styles.layer, { paddingTop }]}>
      <Animated.View
        style={[
          styles.sheet,
          !scroll && styles.fill,
          { paddingBottom, transform: [{ translateY }] },
        ]}
      >
        <View style={styles.header}>
          <Label variant="title" level={2} style={styles.fill}>
            {title}
          </Label>
          <IconButton
            icon="close"
            variant="tinted"
            tone="neutral"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
      <Overlays />
    </ModalLayer>
  );
}

const createStyles = ({ colors, gutter, size }: Theme) =>
  StyleSheet.create({
    layer: { justifyContent: 'flex-end' },
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: size.column,
      borderTopLeftRadius: 28,
      borderTopRightRadius: 28,
      backgroundColor: colors.backdrop[1],
    },
    fill: { flex: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: space.lg,
      paddingLeft: gutter,
      paddingRight: gutter - space.xs,
    },
    content: { gap: space.lg, paddingHorizontal: gutter, paddingVertical: space.sm },
    footer: { gap: space.sm, paddingHorizontal: gutter, paddingTop: space.md },
  });
