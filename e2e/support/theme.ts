/** The colour behind every screen. */
export const GROUNDS = { light: 'rgb(244, 243, 248)', dark: 'rgb(22, 21, 27)' };
