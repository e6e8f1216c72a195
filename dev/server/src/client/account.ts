import { randomUUID } from 'node:crypto';
import type {
  Bot,
  BotInput,
  ChatAnswer,
  Session,
  SignUpInput,
  User,
  UserPatch,
} from '@lorefinch/core';
import { ApiClient } from './api-client.ts';

export const turnOf = (text: string) => ({ messages: [{ id: randomUUID(), role: 'user', text }] });

/** A signed-in user, for setting a scene without going through the screens. */
export class Account extends ApiClient {
  declare readonly token: string;
  readonly id: string;
  readonly email: string;

  constructor(
    url: string,
    { token, user }: Session,
    readonly password: string,
  ) {
    super(url, token);
    this.id = user.id;
    this.email = user.email;
  }

  createBot(fields: Partial<BotInput> = {}): Promise<Bot> {
    const usual = {
      name: 'Cell Biology',
      subject: 'Cell Biology',
      level: 'A-Level',
      style: 'simple',
    };
    return this.call('POST', '/bots', { ...usual, ...fields });
  }

  chat(bot: Pick<Bot, 'id'>, text: string): Promise<ChatAnswer> {
    return this.call('POST', `/bots/${bot.id}/chat`, turnOf(text));
  }
}

export interface AccountOptions extends Partial<SignUpInput>, Pick<UserPatch, 'role' | 'goal'> {
  /** False leaves the role unchosen, as it is on a first sign-in. */
  onboarded?: boolean;
}

export async function createAccount(url: string, options: AccountOptions = {}): Promise<Account> {
  const { role = 'learner', goal, timeZone, onboarded = true } = options;
  const { email = `${role}-${randomUUID().slice(0, 8)}@lorefinch.test`, password = randomUUID() } =
    options;
  const signUp = { email, password, timeZone };
  const session = await new ApiClient(url).call<Session>('POST', '/auth/signup', signUp);
  const account = new Account(url, session, password);
  if (onboarded) await account.call<User>('PATCH', '/me', { role, goal });
  return account;
}
