const {expect, test: baseTest} = require('@playwright/test');
const {createApiClient} = require('../../dev/api/client');
const actions = require('../../dev/browser/actions');
const {VIEWPORTS, createAppPage} = require('../../dev/browser/appPage');
const network = require('../../dev/browser/network');
const {createEmail, createTestCompany} = require('./testCompany');

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright parses this pattern
  stack: ({}, provide) => provide(JSON.parse(process.env.E2E_STACK)),

  company: async ({stack}, provide) => provide(await createTestCompany(stack)),

  /** `getEmails(address)` lists the email sent to it so far, newest first. */
  getEmails: ({stack}, provide) =>
    provide(to => createApiClient(stack.mailUrl).get('/messages', {to})),

  /**
   * `openApp(employee, options)` opens the app on a new phone, signed in as
   * `employee` or signed out. Console errors and warnings fail the test.
   */
  async openApp({browser, stack}, provide) {
    const pages = [];
    const consoleProblems = [];
    await provide(async (employee, {link = '', ...options} = {}) => {
      const page = await createAppPage(browser, {
        previewUrl: stack.previewUrl,
        session: employee,
        onProblem: problem => consoleProblems.push(problem),
        ...options,
      });
      pages.push(page);
      await page.goto(`/${link}`);
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(consoleProblems, 'console errors and warnings').toEqual([]);
  },
});

module.exports = {
  test,
  expect,
  createEmail,
  VIEWPORTS,
  ...actions,
  ...network,
};
