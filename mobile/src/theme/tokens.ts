/** Shades from Tailwind's palette. The console's theme reads this file too, so it imports nothing. */
export const palette = {
  white: '#ffffff',
  emerald: {
    50: '#ecfdf5',
    100: '#d1fae5',
    300: '#6ee7b7',
    400: '#34d399',
    500: '#10b981',
    700: '#047857',
    800: '#065f46',
    900: '#064e3b',
    950: '#022c22',
  },
  orange: { 300: '#fdba74', 400: '#fb923c', 500: '#f97316', 950: '#431407' },
  amber: {
    100: '#fef3c7',
    300: '#fcd34d',
    400: '#fbbf24',
    500: '#f59e0b',
    600: '#d97706',
    800: '#92400e',
    950: '#451a03',
  },
  green: { 50: '#f0fdf4', 400: '#4ade80', 700: '#15803d', 950: '#052e16' },
  red: { 100: '#fee2e2', 400: '#f87171', 700: '#b91c1c', 950: '#450a0a' },
  sky: { 700: '#0369a1' },
  slate: {
    50: '#f8fafc',
    100: '#f1f5f9',
    200: '#e2e8f0',
    300: '#cbd5e1',
    400: '#94a3b8',
    500: '#64748b',
    600: '#475569',
    700: '#334155',
    800: '#1e293b',
    900: '#0f172a',
    950: '#020617',
  },
} as const;

export const gradients = {
  balance: [palette.emerald[700], palette.emerald[950]],
  rowEdge: [palette.emerald[500], palette.orange[400]],
  emerald: [palette.emerald[300], palette.emerald[500]],
  orange: [palette.orange[300], palette.orange[500]],
  amber: [palette.amber[300], palette.amber[500]],
} as const;

export type Gradient = readonly [from: string, to: string];

export const space = { hair: 2, xs: 4, sm: 8, md: 12, gutter: 18, lg: 24, xl: 36 } as const;

export const radius = { small: 12, control: 16, card: 20, hero: 24, pill: 999 } as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  control: 52,
  icon: 20,
  /** On a tablet or in a browser, screens stay a column this wide. */
  column: 520,
} as const;

export const fonts = { title: 'PlusJakartaSans-Bold', regular: 'Inter-Regular', strong: 'Inter-SemiBold' } as const;

/** How far the phone's text size may enlarge what has no room to wrap. */
export const textGrowth = { tight: 1.3, amount: 1.2 } as const;

/** People's names take an Inter style: Plus Jakarta Sans lacks the Hausa letters ɓ, ɗ, ƙ and ƴ. */
export const typeScale = {
  amount: { fontFamily: fonts.strong, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  display: { fontFamily: fonts.title, fontSize: 28, lineHeight: 35, letterSpacing: -0.4 },
  title: { fontFamily: fonts.title, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.title, fontSize: 17, lineHeight: 23 },
  large: { fontFamily: fonts.strong, fontSize: 19, lineHeight: 26, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
} as const;
