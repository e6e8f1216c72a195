import type { PurchaseVerifier } from '@lorefinch/server';

/** Takes the app's word for every purchase. */
export const trustingVerifier: PurchaseVerifier = { confirms: () => Promise.resolve(true) };
