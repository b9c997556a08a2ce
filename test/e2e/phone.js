import {expect, test as baseTest} from '@playwright/test';
import {collectErrors} from '../../dev/automation/collectErrors.js';

export {openPhone} from '../../dev/automation/openPhone.js';
export {expect};

/** Playwright's `test`, which also fails on any console error. */
export const test = baseTest.extend({
  async page({page}, runTest) {
    const errors = collectErrors(page);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});
