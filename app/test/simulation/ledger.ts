const dayOf = (time) => new Date(time).toISOString().slice(0, 10);

/** What the user did and was shown as saved. It shares no code with the app or the server. */
export class Ledger {
  /** The texts that nobody has since edited or deleted. */
  notes = new Set();
  attempts = [];
  reviews = [];
  messages = [];
  /** By report, each device's last word on whether it stands. */
  reports = new Map();
  /** Bots and artefacts whose deletion was asked for, whether or not the request arrived. */
  doomed = new Set();
  /** For each piece of studying, the days of which one has to count. */
  studies = [];

  constructor(start) {
    this.firstDay = dayOf(start);
  }

  /** A slow clock counts from the account's first day, and a fast one whenever the result arrives. */
  studiedAt(deviceTime, trueTime) {
    const claimed = [dayOf(deviceTime), this.firstDay].sort()[1];
    this.studies.push({ from: [claimed, dayOf(trueTime)].sort()[0], to: claimed });
  }
}
