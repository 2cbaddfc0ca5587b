import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

/** How much larger than usual the user wants text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** A phone enlarges text by itself, up to `maxFontSizeMultiplier`. */
export function atUsersSize(style: StyleProp<TextStyle>, _limit: number): StyleProp<TextStyle> {
  return style;
}
