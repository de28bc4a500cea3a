import { test as baseTest, expect } from '@playwright/test';

import { installAudioProbe } from './audioProbe';

/** Every page gets the audio probe, and any console error or uncaught exception fails the test. */
export const test = baseTest.extend({
  /** For a test that provokes errors: a pattern of the ones that it expects. */
  expectedErrorPattern: [null, { option: true }],

  context: async ({ context, expectedErrorPattern }, runTest) => {
    const errors = [];
    context.on(
      'console',
      (message) =>
        message.type() === 'error' && errors.push(`${message.text()} ${message.location().url}`),
    );
    context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
    await context.addInitScript(installAudioProbe);
    await runTest(context);
    expect(errors.filter((error) => !expectedErrorPattern?.test(error))).toEqual([]);
  },
});

export { expect };
