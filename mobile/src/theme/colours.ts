import { palette } from './tokens';

const { white, emerald, amber, green, red, slate } = palette;

/** What a piece of news means. Each tone has an ink, and a wash on which that ink stays readable. */
export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'muted';

export type Colours = {
  scheme: 'light' | 'dark';
  backdrop: readonly [string, string];
  /** Translucent, so that the backdrop's circles show through. */
  surface: string;
  solid: string;
  edge: string;
  inputEdge: string;
  placeholder: string;
  scrim: string;
  action: string;
  ink: Record<Tone | 'plain' | 'onAction' | 'onDeep' | 'onDeepMuted', string>;
  wash: Record<Tone, string>;
  /** For shapes that carry no text. */
  fill: Record<Tone, string>;
};

const onDeepEmerald = { onDeep: white, onDeepMuted: emerald[100] };

export const lightColours: Colours = {
  scheme: 'light',
  backdrop: [emerald[50], white],
  surface: 'rgba(255, 255, 255, 0.86)',
  solid: white,
  edge: slate[200],
  inputEdge: slate[500],
  placeholder: slate[500],
  scrim: 'rgba(2, 6, 23, 0.5)',
  action: emerald[700],
  ink: {
    ...onDeepEmerald,
    plain: slate[900],
    muted: slate[600],
    brand: emerald[700],
    success: green[700],
    warning: amber[800],
    danger: red[700],
    onAction: white,
  },
  wash: { brand: emerald[100], success: green[50], warning: amber[100], danger: red[100], muted: slate[100] },
  fill: { brand: emerald[700], success: emerald[700], warning: amber[600], danger: red[700], muted: slate[500] },
};

export const darkColours: Colours = {
  scheme: 'dark',
  backdrop: [slate[950], slate[900]],
  surface: 'rgba(30, 41, 59, 0.72)',
  solid: slate[900],
  edge: 'rgba(148, 163, 184, 0.2)',
  inputEdge: slate[500],
  placeholder: slate[400],
  scrim: 'rgba(0, 0, 0, 0.7)',
  action: emerald[500],
  ink: {
    ...onDeepEmerald,
    plain: slate[50],
    muted: slate[300],
    brand: emerald[400],
    success: green[400],
    warning: amber[300],
    danger: red[400],
    onAction: emerald[950],
  },
  wash: { brand: emerald[950], success: green[950], warning: amber[950], danger: red[950], muted: slate[800] },
  fill: { brand: emerald[500], success: emerald[500], warning: amber[400], danger: red[400], muted: slate[400] },
};
