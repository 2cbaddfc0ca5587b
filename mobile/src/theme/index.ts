export { seriesColor, type Colors, type Tone } from './colors';
export { growth, radius, size, space, type TypeVariant } from './scales';
export { atUsersSize } from './textSize';
export { ThemeProvider, useStyles, useTheme, type Theme } from './theme';
