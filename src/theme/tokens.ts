import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = { mark: 2, field: 10, card: 14, chip: 20, sheet: 20, round: 999 } as const;

export const size = {
  touch: 44,
  field: 48,
  cardPadding: 18,
  smallIcon: 18,
  icon: 24,
  badge: 40,
  tile: 64,
  largeIconCircle: 80,
  addButton: 56,
  /** The tallest that a platform draws it. */
  header: 64,
  tabBar: 60,
  captureButton: 180,
  roomyCaptureButton: 220,
  chart: 120,
} as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const shadow = {
  card: '0 1px 4px rgba(15, 23, 42, 0.12)',
  floating: '0 4px 12px rgba(15, 23, 42, 0.3)',
} as const;

/** Android finds a built-in font by its file's name and iOS by its PostScript name. These are both. */
export const font = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const typeScale = {
  display: { fontFamily: font.bold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: font.bold, fontSize: 28, lineHeight: 36 },
  figure: { fontFamily: font.bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: font.bold, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: font.bold, fontSize: 18, lineHeight: 25 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: font.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: font.semiBold, fontSize: 14, lineHeight: 20 },
  note: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: font.semiBold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;
export type TypeStyle = keyof typeof typeScale;

/** Two taps closer together than this are one intention. */
export const DOUBLE_TAP_MS = 400;
export const SLIDE_MS = 200;
