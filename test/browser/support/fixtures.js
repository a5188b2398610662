import {test as baseTest, expect} from '@playwright/test';

const FAILING_MESSAGE_TYPES = ['error', 'warning'];

/** Fails a test on any console error, console warning or uncaught exception. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const messages = [];
    page.on('console', message => {
      if (FAILING_MESSAGE_TYPES.includes(message.type())) {
        messages.push(`${message.type()}: ${message.text()}`);
      }
    });
    page.on('pageerror', error => messages.push(error.stack || error.message));

    await runTest(page);

    expect(messages, 'console messages and page errors').toEqual([]);
  },
});

export {expect};
