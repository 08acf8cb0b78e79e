import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import type { Theme } from './tokens';

/** Makes a hook for a style sheet that is built once per theme, however many rows use it. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T) {
  const sheets = new WeakMap<Theme, T>();
  return function useStyles(): T {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
