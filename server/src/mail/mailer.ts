export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export abstract class Mailer {
  abstract send(mail: Mail): Promise<void>;
  /** Rejects if it soon shows that no mail can be sent. It sends nothing. */
  abstract check(): Promise<void>;
}
