import { createContext, useContext, useMemo } from 'react';

import { PALETTES, type Palette } from './palette';

export const PaletteContext = createContext(PALETTES.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** `createStyles` is the style factory at the end of a component's file. */
export function useStyles<Styles>(createStyles: (palette: Palette) => Styles): Styles {
  const palette = usePalette();
  return useMemo(() => createStyles(palette), [createStyles, palette]);
}
