import { createContext, use } from 'react';
import { type Theme, THEMES } from './tokens';

/** One subscription to the system setting at the root serves every component. */
export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
