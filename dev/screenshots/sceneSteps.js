/** Returns steps that press the last visible button matching each of `names`: a sheet's, if one is open. */
const pressButtons =
  (...names) =>
  async ({page}) => {
    for (const name of names) {
      await page.getByRole('button', {name, exact: true}).last().click();
    }
  };

/** Returns steps that type each value of `textsByLabel` into the field with that label. */
const fillFields =
  textsByLabel =>
  async ({page}) => {
    for (const [name, text] of Object.entries(textsByLabel)) {
      await page.getByRole('textbox', {name}).first().fill(text);
    }
  };

const chooseOption = (page, name) => page.getByRole('radio', {name}).click();

/** Returns the `link` to the first record of `resource` that `search` finds. */
const linkToRecord =
  (resource, search) =>
  async ({adminApi}) =>
    `${resource}/${(await adminApi.get(`/${resource}`, {search})).items[0].id}`;

/** Returns the `link` to the signed-in employee's job with `title`. */
const linkToJob =
  title =>
  async ({api}) => {
    const {items} = await api.get('/jobs');
    return `jobs/${items.find(job => job.workOrder.title === title).id}`;
  };

/** Changes the JSON that the server answers to matching requests, for a state that the seed lacks. */
function editResponses(page, urlPattern, editBody) {
  return page.route(urlPattern, async route => {
    const response = await route.fetch();
    await route.fulfill({response, json: editBody(await response.json())});
  });
}

module.exports = {
  pressButtons,
  fillFields,
  chooseOption,
  linkToRecord,
  linkToJob,
  editResponses,
};
