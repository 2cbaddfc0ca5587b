export { seriesColor, type Colors, type Tone } from './colors';
export { radius, size, space, type TypeVariant } from './scales';
export { ThemeProvider, useStyles, useTheme, type Theme } from './theme';
