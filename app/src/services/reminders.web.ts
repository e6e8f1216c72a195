/** A browser can't schedule a notification for a time when its page is closed. */
export const reminders = null;
