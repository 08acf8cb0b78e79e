import { createContext, useContext, type ReactNode } from 'react';
import { lightTheme, type Theme } from './tokens';

const Tokens = createContext<Theme>(lightTheme);

export function ThemeProvider({ children }: { children: ReactNode }) {
  return <Tokens value={lightTheme}>{children}</Tokens>;
}

export function useTheme(): Theme {
  return useContext(Tokens);
}
