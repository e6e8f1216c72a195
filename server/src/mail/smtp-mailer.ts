import { setTimeout as delay } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import { Mailer, type Mail } from './mailer.ts';

// Nodemailer would wait minutes for a silent server, and a shutdown with it.
const TIMEOUT_MS = 15_000;
// A server that takes longer to check may only be slow, so it is given the mail anyway.
const CHECK_MS = 2_000;

export interface MailSettings {
  url: string;
  from: string;
}

export class SmtpMailer extends Mailer {
  private readonly transport;
  private checking?: Promise<unknown>;

  constructor({ url, from }: MailSettings) {
    super();
    this.transport = createTransport(
      {
        url,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      },
      { from },
    );
  }

  async send(mail: Mail): Promise<void> {
    await this.transport.sendMail(mail);
  }

  /** Callers share a check that is under way, so a flood of them opens one connection at a time. */
  async check(): Promise<void> {
    this.checking ??= this.transport.verify().finally(() => (this.checking = undefined));
    await Promise.race([this.checking, delay(CHECK_MS, undefined, { ref: false })]);
  }
}
