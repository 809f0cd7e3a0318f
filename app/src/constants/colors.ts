export const colors = {
  accent: '#1B5FD6',
  highlight: '#5DB8FF',
  tint: '#E8F3FF',
  ink: '#0C1B33',
  muted: '#5B6472',
  page: '#ECEFF1',
  surface: '#FFFFFF',
  /** Inputs and chips at rest. */
  well: '#F7F8FA',
  border: '#E2E4E8',
  /** The edge of something to type in or tap, which must show in sunlight. */
  outline: '#B9C0CA',
  success: '#1B5E20',
  warning: '#9A4A00',
  danger: '#C62828',
  onAccent: '#FFFFFF',
  scrim: 'rgba(12, 27, 51, 0.45)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  info: { fill: colors.tint, text: '#164DAE', stripe: colors.accent, border: '#BBD7FB' },
  success: { fill: '#E8F5E9', text: colors.success, stripe: '#2E7D32', border: '#A5D6A7' },
  warning: { fill: '#FFF8E1', text: colors.warning, stripe: '#EF6C00', border: '#FFD978' },
  danger: { fill: '#FBE9E7', text: '#B3300B', stripe: colors.danger, border: '#FFC1B3' },
  neutral: { fill: colors.page, text: '#455A64', stripe: '#78909C', border: '#CFD8DC' },
} as const;

export type Tone = keyof typeof tones;

export const gradients = {
  header: [colors.accent, '#4A63D3'],
  logo: [colors.accent, colors.highlight],
} as const;

export const shadows = {
  card: '0 1px 3px rgba(12, 27, 51, 0.07)',
  floating: '0 8px 24px rgba(12, 27, 51, 0.22)',
} as const;
