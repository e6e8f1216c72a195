import AsyncStorage from '@react-native-async-storage/async-storage';
import type { BillingResult, BillingService, Customer } from '@lorefinch/app/src/services/billing';

export const VERDICTS = ['Succeed', 'Cancel', 'Fail'] as const;
export type Verdict = (typeof VERDICTS)[number];

const flagOf = ({ id }: Customer) => `test-store:paid:${id}`;

/** Keeps purchases on the device. `ask` decides how each visit to the store ends. */
export function createLocalBilling(ask: (question: string) => Promise<Verdict>): BillingService {
  const getPlan: BillingService['getPlan'] = async (customer) =>
    (await AsyncStorage.getItem(flagOf(customer))) ? 'paid' : 'free';

  async function visit(question: string, succeed: () => Promise<void>): Promise<BillingResult> {
    const verdict = await ask(question);
    if (verdict === 'Fail') throw new Error('The test store was told to fail.');
    if (verdict === 'Cancel') return 'cancelled';
    await succeed();
    return 'completed';
  }

  return {
    getPlan,
    purchase: (customer) =>
      visit('How should this purchase end?', async () => {
        await AsyncStorage.setItem(flagOf(customer), 'true');
        await customer.reportPlan('paid');
      }),
    restore: (customer) =>
      visit('How should this restore end?', async () => {
        if ((await getPlan(customer)) === 'paid') await customer.reportPlan('paid');
      }),
  };
}
