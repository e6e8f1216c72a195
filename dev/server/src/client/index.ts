export { createAccount, turnOf, type Account, type AccountOptions } from './account.ts';
export { ApiClient } from './api-client.ts';
export { untilAnswering } from './until-answering.ts';
