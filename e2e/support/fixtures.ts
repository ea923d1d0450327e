import { expect, test as baseTest } from 'vitest';

import { launchBrowser } from './launchBrowser';
import { Phone } from './Phone';
import { startTestConnector } from './startTestConnector';

/** Each test gets its own database, connector and phone. A failure leaves a screenshot. */
export const test = baseTest.extend({
  browser: [
    async ({}, provide) => {
      const browser = await launchBrowser();
      await provide(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],

  async connector({}, provide) {
    const connector = await startTestConnector();
    await provide(connector);
    await connector.close();
  },

  async openPhone({ browser, task }, provide) {
    const phones = [];
    await provide(async (contextOptions) => {
      phones.push(await Phone.open(browser, contextOptions));
      return phones.at(-1);
    });
    for (const [index, phone] of phones.entries()) {
      if (task.result?.state === 'fail') {
        await phone.page.screenshot({
          path: `test-results/${task.name.replace(/\W+/g, '-')}-${index}.png`,
        });
      }
      await phone.close();
    }
    expect(phones.flatMap((phone) => phone.pageErrors)).toEqual([]);
  },

  async phone({ openPhone }, provide) {
    await provide(await openPhone());
  },

  /** Paired with `connector`, on the Forms tab. */
  async pairedPhone({ phone, connector }, provide) {
    await phone.pair(connector.address);
    await provide(phone);
  },
});
