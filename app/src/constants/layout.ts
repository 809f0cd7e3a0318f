export const spacing = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32 } as const;

export const radius = { badge: 6, control: 8, card: 12, dialog: 20, pill: 999 } as const;

export const sizes = {
  /** The least that a gloved thumb can hit. */
  touch: 48,
  /** How wide content grows on a tablet. */
  content: 720,
  sheet: 560,
  dialog: 380,
} as const;
