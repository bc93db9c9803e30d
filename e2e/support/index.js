import {test as base, expect} from '@playwright/test';
import {Account} from './Account';
import {Device} from './Device';

export {expect};
export {Account, createEmail, getToday, readMail} from './Account';

// Each test has its own firm, so tests run in parallel against one server.
export const test = base.extend({
  admin: async ({}, use) => use(await Account.signUp()),
  worker: async ({admin}, use) => use(await admin.createWorker()),
  product: async ({admin}, use) => use(await admin.createProduct()),
  customer: async ({worker}, use) => use(await worker.createCustomer()),
  sale: async ({worker, customer, product}, use) =>
    use(await worker.createSale(customer, product)),

  /** Opens the app on a new device, signed in when `account` is given. */
  openDevice: async ({browser}, use) => {
    const devices = [];
    await use(async (account, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      const device = await Device.create(context);
      devices.push(device);
      await device.openApp();
      if (account) {
        await device.signIn(account);
      }
      return device;
    });
    await Promise.all(devices.map(device => device.context.close()));
    expect(devices.flatMap(device => device.uncaughtErrors)).toEqual([]);
  },
});
