import type { Plan } from '@lorefinch/core';
import type { Customer } from '@/services/billing';
import { Failure } from '@/services/failure';
import { signedInAccount, type AsyncThunk, type Thunk } from '../context';
import { patchUser } from '../session/patchUser';
import { signedInUser } from '../session/signedInUser';

export type BillingAction = 'purchase' | 'restore';

export const hasBilling =
  (): Thunk<boolean> =>
  (_dispatch, _getState, { services }) =>
    services.billing !== undefined;

/** Resolves with the plan that the billing service then holds for the user. */
export const runBilling =
  (action: BillingAction): AsyncThunk<Plan | 'cancelled'> =>
  async (dispatch, getState, context) => {
    const { billing } = context.services;
    if (!billing) throw new Failure('forbidden');

    // A payment can outlast the session, and must not reach whoever signs in next.
    const account = signedInAccount(context);
    const customer: Customer = {
      id: signedInUser(getState()).id,
      reportPlan: (plan) => dispatch(patchUser(account, { plan })),
    };
    const result = await billing[action](customer);
    return result === 'cancelled' ? result : billing.getPlan(customer);
  };
