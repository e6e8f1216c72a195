import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { Arrivals } from '../support/arrivals.ts';
import { listenOnLoopback } from '../support/loopback.ts';

export interface ReceivedMail {
  from: string;
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailbox {
  /** The value for SMTP_URL. */
  url: string;
  /** Oldest first, one for each recipient. */
  mails: ReceivedMail[];
  /** Resolves with the oldest mail to this address that no earlier call has given. */
  nextMail: (to: string) => Promise<ReceivedMail>;
  close: () => Promise<void>;
}

/** Starts an SMTP server that keeps every mail and delivers none. */
export async function startMailbox(onMail?: (mail: ReceivedMail) => void): Promise<Mailbox> {
  const arrivals = new Arrivals<ReceivedMail>();
  const given = new WeakSet<ReceivedMail>();

  async function receive(source: NodeJS.ReadableStream, recipients: { address: string }[]) {
    const {
      from,
      subject = '',
      text = '',
      html = '',
    } = await PostalMime.parse(await buffer(source));
    for (const { address } of recipients) {
      const mail = { from: from?.address ?? '', to: address, subject, text, html };
      arrivals.add(mail);
      onMail?.(mail);
    }
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(source, session, done) {
      receive(source, session.envelope.rcptTo).then(() => done(), done);
    },
  });
  // A sender that hangs up abruptly, as a restarting server does, is reported as an error.
  smtp.on('error', () => undefined);

  return {
    url: `smtp://${await listenOnLoopback(smtp.server)}`,
    mails: arrivals.items,
    nextMail: (to) =>
      arrivals.waitFor(`a mail to ${to}`, (mails) => {
        const next = mails.find((mail) => mail.to === to && !given.has(mail));
        if (next) given.add(next);
        return next;
      }),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
