import { createContext, use } from 'react';
import { bedsidePalette, darkPalette, lightPalette, type Palette } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightPalette },
  dark: { scheme: 'dark', colors: darkPalette },
};

export const bedsideTheme: Theme = { scheme: 'dark', colors: bedsidePalette };

export const ThemeContext = createContext<Theme>(themes.light);

export const useTheme = (): Theme => use(ThemeContext);
