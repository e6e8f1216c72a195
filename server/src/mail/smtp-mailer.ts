import { createTransport } from 'nodemailer';
import { Mailer, type Mail } from './mailer.ts';

// Nodemailer would wait minutes for a silent server, and a shutdown with it.
const TIMEOUT_MS = 15_000;

export interface MailSettings {
  url: string;
  from: string;
}

export class SmtpMailer extends Mailer {
  private readonly transport;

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
}
