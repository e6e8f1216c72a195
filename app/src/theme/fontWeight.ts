export type FontWeight = 400 | 500 | 600 | 700;
