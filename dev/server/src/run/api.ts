import { Faults } from '../stack/faults.ts';
import { serve } from '../stack/serve.ts';
import { TrustingVerifier } from '../stack/trusting-verifier.ts';
import { obeyApiConditions } from './api-conditions.ts';

const faults = new Faults();
await serve(
  { LOG_LEVEL: 'warn', ...process.env },
  { middleware: faults.middleware, purchaseVerifier: new TrustingVerifier() },
);
obeyApiConditions(faults);
