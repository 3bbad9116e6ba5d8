export const lightPalette = {
  header: '#1E1B4B',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#CBD5E1',
  page: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  divider: '#E2E8F0',
  fieldBorder: '#64748B',
  text: '#0F172A',
  secondary: '#475569',
  tertiary: '#627188',
  accent: '#7C3AED',
  accentTint: '#EDE9FE',
  onAccent: '#FFFFFF',
  green: '#11813B',
  greenTint: '#DCFCE7',
  red: '#CC2121',
  redTint: '#FEE2E2',
  amber: '#9A6306',
  amberTint: '#FEF3C7',
  scrim: 'rgba(0, 0, 0, 0.5)',
  nightBand: '#E2E8F0',
  ramp1: '#CDBFFD',
  ramp2: '#A280F8',
  ramp3: '#7C3AED',
  ramp4: '#4C1D95',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;
/** A colour that comes with a tint to stand on. */
export type Tone = 'accent' | 'green' | 'red' | 'amber';

export const darkPalette: Palette = {
  ...lightPalette,
  page: '#0F172A',
  card: '#1E293B',
  inset: '#334155',
  divider: '#334155',
  text: '#F1F5F9',
  secondary: '#CBD5E1',
  tertiary: '#A1ACBB',
  accent: '#B49DFB',
  accentTint: '#3B1F7E',
  onAccent: '#0F172A',
  green: '#24D164',
  greenTint: '#14532D',
  red: '#F58E8E',
  redTint: '#450A0A',
  amber: '#EAB308',
  amberTint: '#422006',
  nightBand: '#0F172A',
  ramp1: '#4C2A9E',
  ramp2: '#7C5CE6',
  ramp3: '#B49DFB',
  ramp4: '#EDE9FE',
};

/** True black, and warm text that is as dim as a contrast of 4.5 allows. */
export const bedsidePalette: Palette = {
  ...darkPalette,
  page: '#000000',
  text: '#A6794A',
  secondary: '#946F48',
  accent: '#946F48',
  red: '#B86552',
};
