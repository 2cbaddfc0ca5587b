import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, useTheme, type Theme, type Tone } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** No padding, for rows or a picture that reach the edges. */
  flush?: boolean;
  tone?: Tone;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, flush, tone, onPress, style }: CardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    tone && { backgroundColor: colors[tone].soft, borderColor: `${colors[tone].fill}33` },
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

const createStyles = ({ colors, radius, shadow, space }: Theme) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.card,
      borderColor: colors.cardBorder,
      borderWidth: 1,
      borderRadius: radius.card,
      boxShadow: shadow.card,
    },
    flush: { overflow: 'hidden' },
    padded: { padding: space.lg, gap: space.md },
  });
