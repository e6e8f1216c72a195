import type { Plan } from '@lorefinch/core';

/** Checks what an app says about a purchase with whoever took the money. */
export abstract class PurchaseVerifier {
  abstract confirms(userId: string, plan: Plan): Promise<boolean>;
}
