import type { BrowserContext } from '@playwright/test';

/** Gives a list that fills with what no journey may cause, on any page of the context. */
export function watchForMisconduct(context: BrowserContext, ownOrigin: string): string[] {
  const found: string[] = [];
  context.on('weberror', (webError) => {
    const { stack, message } = webError.error();
    found.push(`Uncaught: ${stack || message}`);
  });
  context.on('request', (request) => {
    const { origin, protocol, href } = new URL(request.url());
    if (origin !== ownOrigin && protocol !== 'data:') found.push(`Another origin: ${href}`);
  });
  return found;
}
