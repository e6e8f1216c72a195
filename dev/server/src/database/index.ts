export { DatabaseSetupError } from './advice.ts';
export { withDatabase } from './connection.ts';
export { ensureDevDatabase } from './development.ts';
export { createScratchDatabase } from './scratch.ts';
