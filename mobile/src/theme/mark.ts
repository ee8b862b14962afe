/** Our mark, on a square of 100: a tick and a full stop, for "done, that's all". The app icons are drawn from it. */
export const mark = {
  tick: { path: 'M22 52 L39 68 L70 32', width: 12 },
  fullStop: { cx: 72, cy: 66.5, r: 7.5 },
  cornerRadius: 28,
} as const;
