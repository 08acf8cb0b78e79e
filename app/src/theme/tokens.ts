const colors = {
  primary: '#26413C',
  primaryTint: '#E9ECEB',
  onPrimary: '#FFFFFF',
  splash: '#02492B',
  page: '#F9FAFB',
  card: '#FFFFFF',
  panel: '#F8FAFC',
  track: '#F1F5F9',
  text: '#0F172A',
  muted: '#64748B',
  /** `muted` misses 4.5:1 on a track or a tint. */
  mutedStrong: '#475569',
  border: '#E2E8F0',
  line: '#CBD5E1',
  outline: '#64748B',
  accent: '#F59E0B',
  callout: '#FFF8E1',
  success: '#047857',
  danger: '#B91C1C',
  owed: '#C2410C',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

const tone = (fill: string, text: string, border = fill) => ({ fill, text, border });
const waiting = tone('#FFF3E0', '#BF360C');
const done = tone('#E8F5E9', '#2E7D32');

/** Pastel fills, each with a text colour that keeps 4.5:1 on it. Every job status is a tone. */
const tones = {
  primary: tone(colors.primaryTint, colors.primary),
  neutral: tone(colors.track, colors.mutedStrong, colors.border),
  info: tone('#EFF6FF', '#1E40AF', '#BFDBFE'),
  warning: tone('#FFFBEB', '#92400E', '#FDE68A'),
  success: tone('#F0FDF4', '#15803D', '#BBF7D0'),
  error: tone('#FEF2F2', '#B91C1C', '#FEE2E2'),
  pending: waiting,
  scheduled: tone('#E3F2FD', '#1565C0'),
  enRoute: tone('#E1F5FE', '#01579B'),
  onSite: tone('#F3E5F5', '#7B1FA2'),
  awaitingParts: waiting,
  completed: done,
  delivered: done,
  failed: tone('#FFEBEE', '#C62828'),
  cancelled: tone('#F5F5F5', '#616161'),
};

/** A weight is a family of its own: Android does not pick a bundled font by `fontWeight`. */
const fonts = {
  regular: 'Poppins_400Regular',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
  heavy: 'Poppins_800ExtraBold',
};

const type = {
  display: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26 },
  subheading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24 },
  large: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
};

/** Lengths are in dp. */
export const lightTheme = {
  colors,
  tones,
  fonts,
  type,
  space: { xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, xl: 28, xxl: 36 },
  radius: { sm: 6, segment: 10, md: 12, button: 14, lg: 16, xl: 24, pill: 999 },
  size: { touch: 48, field: 56, textArea: 120, header: 56, tabBar: 60, dialog: 360, column: 720 },
  // A spinner waits out `patience`. For quicker work it would only flash, and delay the answer.
  motionMs: { slide: 160, rise: 120, patience: 200 },
  shadow: { card: '0 2px 6px rgba(0, 0, 0, 0.05)', raised: '0 6px 20px rgba(15, 23, 42, 0.22)' },
  /** The most that text may grow in a bar or a field's border, where it has no room to wrap. */
  tightFontScale: 1.4,
};

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];
export type Tone = keyof Theme['tones'];
