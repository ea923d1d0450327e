import { getOrCreate } from '@rowpad/protocol/getOrCreate';
import { createContext, useContext } from 'react';

import { lightTheme, type Theme } from '@/styles/theme';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

type StyleFactory<Styles> = (theme: Theme) => Styles;

const styleCache = new WeakMap<StyleFactory<unknown>, Map<Theme, unknown>>();

/** Calls `createStyles`, a module-level function, once a theme for all of its callers. */
export function useStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  return getCachedStyles(createStyles, useTheme());
}

function getCachedStyles<Styles>(createStyles: StyleFactory<Styles>, theme: Theme): Styles {
  const stylesByTheme = getOrCreate(styleCache, createStyles, () => new Map());
  return getOrCreate(stylesByTheme, theme, () => createStyles(theme)) as Styles;
}
