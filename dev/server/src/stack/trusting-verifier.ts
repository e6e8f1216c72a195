import { PurchaseVerifier } from '@lorefinch/server';

/** Takes the app's word for every purchase. */
export class TrustingVerifier extends PurchaseVerifier {
  confirms(): Promise<boolean> {
    return Promise.resolve(true);
  }
}
