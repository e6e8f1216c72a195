const channel = new BroadcastChannel('lorefinch-tabs');

export function askOtherTabsToYield(): void {
  channel.postMessage('yield');
}

/**
 * A reload ends the database's worker and puts this tab last in the queue for the lock. Unlike
 * stealing the lock, it never leaves two tabs writing, and an unsaved form still gets to ask first.
 */
export function yieldWhenAsked(): void {
  channel.onmessage = () => window.location.reload();
}
