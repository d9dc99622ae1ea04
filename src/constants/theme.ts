const lightColors = {
  primary: '#3D5A40',
  onPrimary: '#FFFFFF',
  primaryTint: '#F1F5F1',
  discount: '#FB923C',
  onDiscount: '#0F172A',
  accent: '#C2410C',
  page: '#F8FAFC',
  surface: '#FFFFFF',
  mutedSurface: '#F1F5F9',
  text: '#0F172A',
  secondaryText: '#475569',
  placeholder: '#64748B',
  cardBorder: '#E2E8F0',
  controlBorder: '#7E8B9C',
  panel: '#283B2B',
  onPanel: '#FFFFFF',
  success: '#166534',
  successFill: '#F0FDF4',
  warning: '#92400E',
  warningFill: '#FEF3C7',
  danger: '#991B1B',
  dangerFill: '#FEF2F2',
  offline: '#FBBF24',
  onOffline: '#0F172A',
  unread: '#DC2626',
  onUnread: '#FFFFFF',
  qrCode: '#000000',
  qrCodeFill: '#FFFFFF',
  backdrop: '#00000099',
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Record<ColorName, string>;

const darkColors: ThemeColors = {
  ...lightColors,
  primary: '#93AC96',
  onPrimary: '#0E1512',
  primaryTint: '#1A2A1D',
  accent: '#FB923C',
  page: '#0E1512',
  surface: '#161E1A',
  mutedSurface: '#1F2924',
  text: '#EAF0EC',
  secondaryText: '#B6C4BB',
  placeholder: '#8FA195',
  cardBorder: '#2B372F',
  controlBorder: '#7F9285',
  success: '#6EE7A0',
  successFill: '#122318',
  warning: '#FCD34D',
  warningFill: '#2A2110',
  danger: '#FCA5A5',
  dangerFill: '#2A1516',
};

export const themeColors = { light: lightColors, dark: darkColors };
export type ColorScheme = keyof typeof themeColors;

/** The text and fill colors of badges, notices and icon tiles. */
export const tones = {
  neutral: { text: 'secondaryText', fill: 'mutedSurface' },
  primary: { text: 'primary', fill: 'primaryTint' },
  selected: { text: 'onPrimary', fill: 'primary' },
  success: { text: 'success', fill: 'successFill' },
  warning: { text: 'warning', fill: 'warningFill' },
  danger: { text: 'danger', fill: 'dangerFill' },
  discount: { text: 'onDiscount', fill: 'discount' },
  surface: { text: 'text', fill: 'surface' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;
export type Tone = keyof typeof tones;

/** The family carries the weight: Android ignores `fontWeight` on a bundled font. */
export const fontFamilies = {
  serif: 'Fraunces_700Bold',
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const;

export const typography = {
  code: { fontFamily: fontFamilies.bold, fontSize: 48, lineHeight: 58, letterSpacing: 2 },
  title: { fontFamily: fontFamilies.serif, fontSize: 28, lineHeight: 34 },
  subtitle: { fontFamily: fontFamilies.serif, fontSize: 24, lineHeight: 30 },
  amount: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
  price: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { field: 8, card: 12, sheet: 20, full: 999 } as const;
export const MIN_TOUCH_TARGET = 48;
/** Limits large text in the bars that never scroll, which would otherwise hide the content. */
export const MAX_BAR_FONT_SCALE = 1.4;

export const motion = {
  durationMs: { fast: 150, normal: 240, slow: 380 },
  spring: { damping: 18, stiffness: 180, mass: 1 },
  pressScale: 0.97,
} as const;
