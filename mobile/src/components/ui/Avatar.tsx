import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { currentLocale } from '../../locales';
import { radius, seriesColor, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Label } from './Label';
import { ServerPicture } from './ServerPicture';

export interface AvatarProps {
  name: string;
  /** An `avatarUrl`. */
  url?: string | null;
  size?: number;
  /** A member's place in the house, which gives each their own colour. */
  colorIndex?: number;
  /** A grey figure in place of initials. */
  former?: boolean;
}

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toLocaleUpperCase(currentLocale());
}

/** Decoration: the name always stands beside it. For a housemate, use `MemberAvatar`. */
export function Avatar({
  name,
  url,
  size = 40,
  colorIndex = 0,
  former,
}: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = former ? colors.neutral.soft : seriesColor(colors, colorIndex);
  const letters = { color: colors.onSeries, fontSize: size * 0.4, lineHeight: size };
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {former ? (
        <Icon name="person" size={size / 2} tone="muted" />
      ) : (
        <Label variant="strong" maxFontSizeMultiplier={1} style={letters}>
          {initialsOf(name)}
        </Label>
      )}
      {url ? <ServerPicture url={url} size="thumbnail" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
});
