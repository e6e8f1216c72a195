import type { Plan } from '@lorefinch/core';

export interface Customer {
  id: string;
  /** Tells the server, which has its own verifier confirm the plan before granting it. */
  reportPlan: (plan: Plan) => Promise<void>;
}

export type BillingResult = 'completed' | 'cancelled';

/**
 * A store that sells the paid plan. `purchase` and `restore` report a paid plan before they
 * complete, and reject if either the store or the report fails.
 */
export interface BillingService {
  /** What the store has sold this customer. It knows nothing of a plan that an operator granted. */
  getPlan: (customer: Customer) => Promise<Plan>;
  purchase: (customer: Customer) => Promise<BillingResult>;
  restore: (customer: Customer) => Promise<BillingResult>;
}
