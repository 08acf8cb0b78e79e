export { createStyles } from './createStyles';
export { ThemeProvider, useTheme } from './ThemeProvider';
export type { ColorName, Theme, Tone } from './tokens';
