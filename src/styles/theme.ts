import type { FontName } from '../device/fontFiles';

export const colors = {
  page: '#F6F7FB',
  card: '#FFFFFF',
  field: '#F3F4F6',
  tint: '#EEF2FF',
  divider: '#E5E7EB',
  disabled: '#D1D5DB',

  text: '#111827',
  supporting: '#4B5563',
  /** Too pale for text on `field` or `tint`. */
  muted: '#6B7280',
  inverse: '#FFFFFF',

  primary: '#3B5BFF',
  badge: '#4F46E5',
  /** Too pale for text: outlines and illustrations only. */
  accent: '#5E82FF',
  /** The folded corner of the mark. */
  fold: '#FFC83D',
  danger: '#D90054',
  dangerTint: '#FFF1F4',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',

  highlight: '#C7CFFF',
  right: '#C5FFBA',
  wrong: '#FF9CAD',

  night: '#0B0F1A',
  nightControl: '#2A3040',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  cropShade: 'rgba(0, 0, 0, 0.35)',
  transparent: 'transparent',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 16, cardGap: 14 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, pill: 999 } as const;

export const sizes = { target: 44, button: 52, twoLineField: 76, icon: 24, smallIcon: 20 } as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;

/** Milliseconds. */
export const durations = { fade: 150, slide: 240 } as const;

export const shadows = {
  raised: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.08)' },
  floating: { boxShadow: '0 4px 14px rgba(17, 24, 39, 0.25)' },
  faint: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.05)' },
} as const;

type TypeStyle = { fontFamily: FontName; fontSize: number; lineHeight: number };

/** The family name chooses the weight: given a `fontWeight`, Android falls back to the system's font. */
export const textStyles = {
  title: { fontFamily: 'PlusJakartaSans_800ExtraBold', fontSize: 28, lineHeight: 36 },
  sheetTitle: { fontFamily: 'PlusJakartaSans_800ExtraBold', fontSize: 22, lineHeight: 30 },
  dialogTitle: { fontFamily: 'PlusJakartaSans_800ExtraBold', fontSize: 20, lineHeight: 28 },
  section: { fontFamily: 'PlusJakartaSans_800ExtraBold', fontSize: 18, lineHeight: 26 },
  cardTitle: { fontFamily: 'PlusJakartaSans_800ExtraBold', fontSize: 15, lineHeight: 22 },
  button: { fontFamily: 'PlusJakartaSans_700Bold', fontSize: 15, lineHeight: 20 },
  reading: { fontFamily: 'PlusJakartaSans_500Medium', fontSize: 16, lineHeight: 24 },
  body: { fontFamily: 'PlusJakartaSans_500Medium', fontSize: 14, lineHeight: 21 },
  label: { fontFamily: 'PlusJakartaSans_600SemiBold', fontSize: 14, lineHeight: 20 },
  strongLabel: { fontFamily: 'PlusJakartaSans_700Bold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'PlusJakartaSans_600SemiBold', fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof textStyles;

/** What the user types. It has no line height, which on iOS would push a single line off centre. */
export const inputText = {
  fontFamily: textStyles.reading.fontFamily,
  fontSize: textStyles.reading.fontSize,
  color: colors.text,
} as const;

type ScriptFaces = { regular: FontName; bold: FontName; lineHeightRatio: number };

/** The scripts that Plus Jakarta Sans lacks. Their marks above and below the line need taller lines. */
export const scriptFaces = {
  arabic: { regular: 'NotoSansArabic_400Regular', bold: 'NotoSansArabic_700Bold', lineHeightRatio: 1.85 },
  devanagari: {
    regular: 'NotoSansDevanagari_400Regular',
    bold: 'NotoSansDevanagari_700Bold',
    lineHeightRatio: 1.7,
  },
} as const satisfies Record<string, ScriptFaces>;
