export const colors = {
  // `accent` is for bands and icons. Small text on or in orange uses `primary`, which passes AA.
  accent: '#f36031',
  primary: '#c2410c',
  highlight: '#fff7ed',
  highlightBorder: '#fed7aa',
  text: '#111827',
  textSecondary: '#4b5563',
  textMuted: '#6b7280',
  surface: '#ffffff',
  background: '#f9fafb',
  control: '#f3f4f6',
  border: '#e5e7eb',
  inputBorder: '#8b929e',
  error: '#b91c1c',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  position: '#2563eb',
  activeRoute: '#2563eb',
  savedRoute: '#7c3aed',
  mapGrid: 'rgba(107, 114, 128, 0.18)',
  mapBorder: '#9ca3af',
};

/** `solid` is for pins and icons; `text` on `tint` is for badges. */
export const tones = {
  success: { solid: '#16a34a', text: '#166534', tint: '#daf0e2' },
  error: { solid: '#dc2626', text: '#b91c1c', tint: '#f9dcdc' },
  neutral: { solid: '#6b7280', text: '#4b5563', tint: '#eceef1' },
  pending: { solid: '#f59e0b', text: '#92400e', tint: '#fdefd8' },
  info: { solid: '#2563eb', text: '#1d4ed8', tint: '#dce6fc' },
};

export const statusTones = {
  allowed: tones.success,
  not_allowed: tones.error,
  unknown: tones.neutral,
};

export const fonts = {
  regular: 'Figtree-Regular',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 40 },
  wordmark: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  hero: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  screenTitle: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  sectionTitle: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  chip: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  secondary: {
    fontFamily: fonts.regular,
    fontSize: 13,
    lineHeight: 18,
    color: colors.textSecondary,
  },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, color: colors.textSecondary },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 };
export const radii = { control: 10, base: 12, card: 16, pill: 999 };
export const shadows = {
  card: '0 2px 5px rgba(0, 0, 0, 0.05)',
  floating: '0 2px 8px rgba(0, 0, 0, 0.18)',
};

export const MIN_TOUCH_SIZE = 44;
// Text that shares the screen with the map grows only this much, so that the map stays usable.
export const COMPACT_FONT_SCALE = 1.3;
