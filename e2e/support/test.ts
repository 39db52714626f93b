import { expect, test as baseTest } from '@playwright/test';

export { expect };

/** Fails any test whose page throws, or requests anything but the app's own files. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(`Uncaught ${error.stack}`));
    page.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) faults.push(`Request to ${request.url()}`);
    });
    await runTest(page);
    expect(faults).toEqual([]);
  },
});
