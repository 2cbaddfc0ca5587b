import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { currentLocale } from '../../locales';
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

/** A phone's `textTransform` ignores the app's language, and would take the dot off a Turkish İ. */
function inCapitals(text: ReactNode): ReactNode {
  return Platform.OS !== 'web' && typeof text === 'string' && currentLocale().startsWith('tr')
    ? text.toLocaleUpperCase('tr')
    : text;
}

/** All text is drawn through this. */
export function Label({
  variant = 'body',
  tone,
  numeric,
  align,
  level,
  maxFontSizeMultiplier,
  style,
  children,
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
          styles.contained,
          styles[variant],
          numeric && styles.numeric,
          align && styles[align],
          { color: inkOf(colors, tone) },
          style,
        ],
        limit,
      )}
    >
      {variant === 'overline' ? inCapitals(children) : children}
    </Text>
  );
}

const createStyles = ({ type }: Theme) =>
  StyleSheet.create({
    ...type,
    // In a browser, one long word would otherwise widen its line past the screen.
    contained: Platform.select({ web: { minWidth: 0, maxWidth: '100%' }, default: {} }),
    numeric: { fontVariant: ['tabular-nums'] },
    center: { textAlign: 'center' },
    right: { textAlign: 'right' },
  });
