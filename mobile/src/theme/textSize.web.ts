import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

// Sizes in pixels ignore the browser's font size setting, so the app applies it.
const FONT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function useFontScale(): number {
  return FONT_SCALE;
}

export function atUsersSize(style: StyleProp<TextStyle>, limit: number): StyleProp<TextStyle> {
  const scale = Math.min(FONT_SCALE, limit);
  if (scale <= 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}
