import type { BrowserContext, ConsoleMessage } from '@playwright/test';

const API_REFUSAL = /^Failed to load resource: the server responded with a status of 4\d\d/;
const NO_CONNECTION = /^Failed to load resource: net::ERR_FAILED/;

/** Chromium itself logs each refusal by the API, and each photo that airplane mode cuts off. */
function isExpected(message: ConsoleMessage) {
  const { url } = message.location();
  if (API_REFUSAL.test(message.text())) return !/\/(assets|_expo|media)\//.test(url);
  return NO_CONNECTION.test(message.text()) && url.includes('/media/');
}

/** Adds to `errors` what the context's pages log as an error, throw or leave rejected. */
export function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (event) => errors.push(event.error().stack || event.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !isExpected(message)) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
}
