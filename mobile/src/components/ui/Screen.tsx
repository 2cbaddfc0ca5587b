import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHomeBarSpace } from '../../hooks/useHomeBarSpace';
import { useStyles, type Theme } from '../../theme';
import { Backdrop } from './Backdrop';
import { BottomSpaceContext } from './bottomSpace';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollBody, type ScrollBodyProps } from './ScrollBody';

interface ScreenProps extends Partial<ScreenHeaderProps>, ScrollBodyProps {
  /** Stays in view under the content and above the keyboard: a form's main button. */
  footer?: ReactNode;
  /** `false` when the child is a `ScreenList`, which scrolls by itself. */
  scroll?: boolean;
}

/** The shell of every screen but Home's tabs. With a title it has a header and a back button. */
export function Screen({
  title,
  eyebrow,
  actions,
  footer,
  scroll = true,
  ...body
}: ScreenProps): ReactElement {
  const styles = useStyles(createStyles);
  const homeBar = useHomeBarSpace();
  return (
    <Backdrop>
      {title !== undefined && <ScreenHeader title={title} eyebrow={eyebrow} actions={actions} />}
      <BottomSpaceContext value={footer ? 0 : homeBar}>
        <View style={styles.body}>{scroll ? <ScrollBody {...body} /> : body.children}</View>
      </BottomSpaceContext>
      {footer ? <View style={[styles.footer, { marginBottom: homeBar }]}>{footer}</View> : null}
    </Backdrop>
  );
}

const createStyles = ({ colors, gutter, space }: Theme) =>
  StyleSheet.create({
    body: { flex: 1 },
    footer: {
      gap: space.sm,
      paddingHorizontal: gutter,
      paddingVertical: space.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.divider,
    },
  });
