import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTheme, type Tone } from '../../theme';
import { inkOf } from '../../theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone | 'muted';
  color?: string;
}

/** Decoration: screen readers skip it, so the control around it needs a label. */
export function Icon({ name, size = 20, tone, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? inkOf(colors, tone)} />;
}
