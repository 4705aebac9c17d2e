import { test as base, expect } from '@playwright/test';

/** Chromium logs failed requests itself; offline and refusal tests cause them. */
const NETWORK_ERROR_PATTERN =
  /Failed to load resource|Could not reach Cloud Firestore/;

/** The Content Security Policy blocks the Firestore SDK's connectivity probe. */
export const PROBE_URL = 'https://www.google.com/images/cleardot.gif';

export const isExpectedError = text =>
  NETWORK_ERROR_PATTERN.test(text) || text.includes(PROBE_URL);

/** Collects the uncaught exceptions and console errors of every page in `context`. */
export function collectPageErrors(context) {
  const messages = [];
  context.on('weberror', webError => messages.push(webError.error().stack));
  context.on('console', message => {
    if (message.type() === 'error' && !isExpectedError(message.text())) {
      messages.push(message.text());
    }
  });
  return messages;
}

/** Fails a test whose pages report an error. */
export const test = base.extend({
  pageErrors: [
    async ({ context }, runTest) => {
      const messages = collectPageErrors(context);
      await runTest(messages);
      expect(messages).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
