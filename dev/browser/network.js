const API_PREFIX = '/api';

const stalledRequests = new WeakSet();

const isPreviewFile = url =>
  url.protocol === 'http:' && !url.pathname.startsWith(`${API_PREFIX}/`);

/** Matches API paths that start with a string, or that match a RegExp. */
function matchApiPath(pattern) {
  return url => {
    const path = url.pathname.slice(API_PREFIX.length);
    return (
      !isPreviewFile(url) &&
      (pattern instanceof RegExp
        ? pattern.test(path)
        : path.startsWith(pattern))
    );
  };
}

/** Cuts the network. `page.reload()` still works, as restarting an app does. */
async function goOffline(page) {
  await page
    .context()
    .route(isPreviewFile, async route =>
      route.fulfill({response: await route.fetch()}),
    );
  await page.context().setOffline(true);
}

async function goOnline(page) {
  await page.context().setOffline(false);
  await page.context().unroute(isPreviewFile);
}

/** Leaves matching requests unanswered, until `restoreRequests`. */
function stallRequests(page, pattern) {
  return page.route(matchApiPath(pattern), route => {
    stalledRequests.add(route.request());
  });
}

/** Answers matching requests with a problem, until `restoreRequests`. */
function failRequests(page, pattern, {status = 500, code = 'internal'} = {}) {
  return page.route(matchApiPath(pattern), route =>
    route.fulfill({
      status,
      contentType: 'application/problem+json',
      json: {status, code, title: code, detail: 'Injected by failRequests'},
    }),
  );
}

/** Fails matching requests as a lost connection does, until `restoreRequests`. */
function abortRequests(page, pattern) {
  return page.route(matchApiPath(pattern), route => route.abort());
}

function restoreRequests(page) {
  return page.unrouteAll({behavior: 'ignoreErrors'});
}

const isStalled = request => stalledRequests.has(request);

module.exports = {
  goOffline,
  goOnline,
  stallRequests,
  failRequests,
  abortRequests,
  restoreRequests,
  isStalled,
};
