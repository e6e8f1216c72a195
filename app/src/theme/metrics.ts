export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radius = { small: 8, field: 12, button: 16, card: 20, sheet: 24, pill: 999 } as const;

export const size = {
  /** The least that a thumb needs. */
  target: 44,
  /** The least height of a button or a row. */
  control: 52,
  /** The thickness of a progress or score bar. */
  bar: 6,
  /** A short form or a dialog. */
  narrowColumn: 440,
  /** The widest that content gets while its lines stay easy to read. */
  column: 720,
  /** The least height of a screen's header. */
  header: 64,
  sidebar: 380,
  /** Under this window width, ornaments give their room to names. */
  roomy: 375,
  /** From this window width, Home stands beside the open screen. */
  wide: 900,
} as const;
