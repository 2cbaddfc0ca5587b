import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  atUsersSize,
  growth,
  useStyles,
  useTheme,
  type Theme,
  type Tone,
  type TypeVariant,
} from '../../theme';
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

const LIMITS: Partial<Record<TypeVariant, number>> = growth;

/** All text is drawn through this. */
export function Label({
  variant = 'body',
  tone,
  numeric,
  align,
  level,
  maxFontSizeMultiplier,
  style,
  ...text
}: LabelProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const limit = maxFontSizeMultiplier ?? LIMITS[variant] ?? growth.text;
  return (
    <Text
      maxFontSizeMultiplier={limit}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...text}
      style={atUsersSize(
        [
          styles[variant],
          numeric && styles.numeric,
          align && styles[align],
          { color: inkOf(colors, tone) },
          style,
        ],
        limit,
      )}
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
