export const COLORS = {
  page: '#0F172A',
  card: '#111827',
  inset: '#172033',
  raised: '#1E293B',
  outline: '#334155',
  text: '#F8FAFC',
  softText: '#CBD5E1',
  muted: '#94A3B8',
  /** For graphics only: 3.7:1 on a card. */
  dim: '#64748B',
  accent: '#38BDF8',
  accentTint: '#18354A',
  activeTab: '#14385D',
  amber: '#F59E0B',
  amberTint: '#3B2A10',
  purple: '#C084FC',
  purpleTint: '#2A1F45',
  gridline: 'rgba(148,163,184,0.14)',
  scrim: 'rgba(2,6,23,0.78)',
} as const;

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { tile: 8, panel: 10, sheet: 16, pill: 999 } as const;

export const TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.7;
export const MAX_CONTENT_WIDTH = 760;
export const FONT_FAMILY = 'Inter';
/** The largest multiple of the system's text size that the app follows. */
export const MAX_FONT_SCALE = 1.6;

export const TEXT_STYLES = {
  caption: { fontSize: 11, lineHeight: 16, fontWeight: '500' },
  label: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
    color: COLORS.muted,
  },
  small: { fontSize: 12, lineHeight: 18, fontWeight: '500' },
  note: { fontSize: 13, lineHeight: 19, fontWeight: '500' },
  control: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 21, fontWeight: '500' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  value: { fontSize: 16, lineHeight: 22, fontWeight: '800' },
  cardTitle: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  figure: { fontSize: 20, lineHeight: 26, fontWeight: '800' },
  verdict: { fontSize: 24, lineHeight: 31, fontWeight: '800', letterSpacing: -0.3 },
  title: { fontSize: 27, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
  hero: { fontSize: 34, lineHeight: 41, fontWeight: '800', letterSpacing: -0.8 },
} as const;
