const {getButton} = require('../../dev/browser/actions');

/** Fills in and saves the open New employee form. */
async function submitEmployeeForm(page, {name, email, role = 'Field'}) {
  await page.getByLabel('Name', {exact: true}).fill(name);
  await page.getByLabel('Email', {exact: true}).fill(email);
  await page.getByRole('radio', {name: role}).click();
  await page.getByLabel('Hourly rate').fill('30');
  await getButton(page, 'Add and invite').click();
  await getButton(page, 'Add and invite').waitFor({state: 'detached'});
}

/** Goes from the Sign-in screen through the identity provider's login page. */
async function signInAs(page, email) {
  await getButton(page, 'Sign in with your company').click();
  await page.getByLabel('Another email').fill(email);
  await getButton(page, 'Continue').click();
}

module.exports = {submitEmployeeForm, signInAs};
