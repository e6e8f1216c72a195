import fc from 'fast-check';

// A fixed seed makes a failure repeatable. PROPERTY_SEED tries other inputs.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1859) });
