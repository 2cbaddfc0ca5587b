import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { usePreferences } from '../stores/preferences';
import { darkColors, lightColors, type Colors } from './colors';
import { growth, radius, size, space, type } from './scales';
import { useFontScale } from './textSize';

export interface Theme {
  dark: boolean;
  colors: Colors;
  /** The margin at a screen's sides. */
  gutter: number;
  /** The user's text size, from 1 to 2. A width that must hold text is multiplied by it. */
  textScale: number;
  /** Text needs the room of the icons and buttons beside it. */
  largeText: boolean;
  /** A narrow phone, or large text. */
  cramped: boolean;
  /** Values for `boxShadow`. */
  shadow: { card: string; floating: string };
  space: typeof space;
  radius: typeof radius;
  size: typeof size;
  type: typeof type;
}

const NARROW_PHONE = 360;
const LARGE_TEXT = 1.3;

function buildTheme(dark: boolean, narrow: boolean, textScale: number): Theme {
  const largeText = textScale >= LARGE_TEXT;
  const cramped = narrow || largeText;
  return {
    dark,
    colors: dark ? darkColors : lightColors,
    gutter: cramped ? space.lg : space.xl,
    textScale,
    largeText,
    cramped,
    shadow: {
      card: `0 6px 20px rgba(34, 197, 94, ${dark ? 0.05 : 0.1})`,
      floating: `0 8px 24px ${dark ? 'rgba(0, 0, 0, 0.45)' : 'rgba(16, 84, 44, 0.18)'}`,
    },
    space,
    radius,
    size,
    type,
  };
}

const ThemeContext = createContext(buildTheme(false, false, 1));

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const chosen = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme();
  const dark = (chosen === 'system' ? system : chosen) === 'dark';
  const narrow = useWindowDimensions().width < NARROW_PHONE;
  const textScale = Math.min(Math.max(useFontScale(), 1), growth.text);
  const theme = useMemo(() => buildTheme(dark, narrow, textScale), [dark, narrow, textScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

const sheets = new WeakMap<object, { theme: Theme; styles: unknown }>();

/** Builds a style sheet once per theme, however many rows use it. Declare `factory` at module level. */
export function useStyles<Styles>(factory: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  const known = sheets.get(factory);
  if (known?.theme === theme) return known.styles as Styles;
  const styles = factory(theme);
  sheets.set(factory, { theme, styles });
  return styles;
}
