import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useStyles, useTheme, type Theme, type Tone, type TypeVariant } from '../../theme';
import { inkOf } from '../../theme/colors';

export interface LabelProps extends TextProps {
  variant?: TypeVariant;
  tone?: Tone | 'muted';
  /** Tabular figures, for money. */
  numeric?: boolean;
  align?: 'center' | 'right';
  /** Makes it a heading for screen readers. A screen's title is level 1. */
  level?: 1 | 2;
}

/** All text is drawn through this. */
export function Label({
  variant = 'body',
  tone,
  numeric,
  align,
  level,
  style,
  ...text
}: LabelProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' ? 1.4 : 2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...text}
      style={[
        styles[variant],
        numeric && styles.numeric,
        align && styles[align],
        { color: inkOf(colors, tone) },
        style,
      ]}
    />
  );
}

const createStyles = ({ type }: Theme) =>
  StyleSheet.create({
    ...type,
    numeric: { fontVariant: ['tabular-nums'] },
    center: { textAlign: 'center' },
    right: { textAlign: 'right' },
  });
